import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useLiveRegistry } from './useLiveRegistry';

const mockRefreshRegistry = jest.fn();

jest.mock('./useAccount', () => ({
  useAccountActions: () => ({ refreshRegistry: mockRefreshRegistry }),
  useRegistry: (id) => ({ id }),
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockRefreshRegistry.mockClear();
});
afterEach(() => jest.useRealTimers());

it.each([
  { isFocused: true, appState: 'active', expectedCount: 3 },
  { isFocused: false, appState: 'active', expectedCount: 0 },
  { isFocused: true, appState: 'background', expectedCount: 0 },
])(
  'refreshes $expectedCount times in 10 s when isFocused is $isFocused and the app is $appState',
  async ({ isFocused, appState, expectedCount }) => {
    AppState.currentState = appState;
    const navigation = { isFocused: () => isFocused, addListener: () => () => {} };
    const wrapper = ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>;
    await renderHook(() => useLiveRegistry('registry'), { wrapper });

    jest.advanceTimersByTime(10_000);

    expect(mockRefreshRegistry).toHaveBeenCalledTimes(expectedCount);
  },
);
