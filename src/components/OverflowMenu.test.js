import { act, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import LanguageProvider from '../context/LanguageProvider';
import OverflowMenu from './OverflowMenu';

afterEach(() => jest.restoreAllMocks());

it('closes on the Android back press, and keeps it from the navigator', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await render(
    <LanguageProvider>
      <PaperProvider>
        <OverflowMenu actions={[{ label: 'Rename', icon: 'pencil', onPress: jest.fn() }]} />
      </PaperProvider>
    </LanguageProvider>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'More actions' }));
  expect(screen.getByText('Rename')).toBeOnTheScreen();
  const [[, handleBackPress]] = addListenerSpy.mock.calls;

  const isHandled = await act(handleBackPress);

  expect(isHandled).toBe(true);
  expect(screen.queryByText('Rename')).toBeNull();
});
