import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { SessionContext } from '../context/SessionContext';
import { useSyncPhase } from './useSyncPhase';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** `getPhases` lists the distinct phases that were rendered, in order. */
async function renderPhase() {
  const store = createStore(() => ({ isOnline: true, pendingCount: 0 }));
  const session = { store: createStore(() => ({ account: { store } })) };
  const phases = new Set();
  const { result } = await renderHook(
    () => {
      const phase = useSyncPhase();
      phases.add(phase);
      return phase;
    },
    { wrapper: ({ children }) => <SessionContext value={session}>{children}</SessionContext> },
  );
  return { result, getPhases: () => [...phases], setState: (state) => act(() => store.setState(state)) };
}

const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));

it('stays idle through an ordinary online edit', async () => {
  const { getPhases, setState } = await renderPhase();

  await setState({ pendingCount: 1 });
  await advanceSeconds(1);
  await setState({ pendingCount: 0 });
  await advanceSeconds(60);

  expect(getPhases()).toEqual(['idle']);
});

it('shows a slow save, confirms it briefly and returns to idle', async () => {
  const { result, getPhases, setState } = await renderPhase();

  await setState({ pendingCount: 1 });
  await advanceSeconds(10);
  await setState({ pendingCount: 0 });
  await advanceSeconds(10);

  expect(getPhases()).toEqual(['idle', 'saving', 'saved']);
  expect(result.current).toBe('idle');
});

it('confirms nothing after an offline period without changes', async () => {
  const { getPhases, setState } = await renderPhase();

  await setState({ isOnline: false });
  await setState({ isOnline: true });

  expect(getPhases()).toEqual(['idle', 'offline']);
});
