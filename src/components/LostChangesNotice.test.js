import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../test/support/renderApp';
import { createOwner } from '../../test/support/serverApi';
import { getAccountKeys } from '../store/storage/records';

const MESSAGE = /^Changes waiting on this phone couldn’t be read/;

it('shows after an unreadable queue, until it is dismissed', async () => {
  const owner = await createOwner();
  await AsyncStorage.setItem(getAccountKeys(owner.user.id).queue, '{');
  await renderApp({ owner });

  await press(MESSAGE);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});
