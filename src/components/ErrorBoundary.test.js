import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { press } from '../../test/support/renderApp';
import LanguageProvider from '../context/LanguageProvider';
import { ServicesContext } from '../context/ServicesContext';
import ErrorBoundary from './ErrorBoundary';

const RENDER_ERROR = new Error('render failed');

async function renderFailingScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashReporter = { reportError: jest.fn() };
  const FailingScreen = jest.fn(() => {
    throw RENDER_ERROR;
  });
  await render(
    <ServicesContext value={{ crashReporter }}>
      <LanguageProvider>
        <ErrorBoundary>
          <FailingScreen />
        </ErrorBoundary>
      </LanguageProvider>
    </ServicesContext>,
  );
  return { crashReporter, FailingScreen };
}

it('explains and reports a render error', async () => {
  const { crashReporter } = await renderFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('remounts the screens on request', async () => {
  const { FailingScreen } = await renderFailingScreen();
  FailingScreen.mockImplementation(() => <Text>Your registries</Text>);

  await press('Back to my registries');

  expect(await screen.findByText('Your registries')).toBeOnTheScreen();
});
