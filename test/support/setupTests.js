import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// @react-navigation/stack reads the deprecated InteractionManager on import, which would warn in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default() {} }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// Screens wait for a real server.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // The server's responses arrive at any moment, so their updates cannot be wrapped in act(). Tests wait for
  // what the user would see instead.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return AsyncStorage.clear();
});
