import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useAccountActions, useRegistry } from './useAccount';

const POLL_INTERVAL_MS = 5000;

/** `useRegistry`, refreshed while the screen is focused and the app is in the foreground, so that new claims appear. */
export function useLiveRegistry(registryId) {
  const { refreshRegistry } = useAccountActions();
  const registry = useRegistry(registryId);
  const isPresent = Boolean(registry);

  useFocusEffect(
    useCallback(() => {
      if (!isPresent) return undefined;
      const refreshInForeground = () => {
        if (AppState.currentState !== 'background') refreshRegistry(registryId);
      };
      refreshInForeground();
      const intervalId = setInterval(refreshInForeground, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [isPresent, refreshRegistry, registryId]),
  );

  return registry;
}
