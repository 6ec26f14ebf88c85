import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs `callback` now, whenever it changes, and each time the app returns to the foreground. */
export function useForegroundEffect(callback) {
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && callback());
    return () => subscription.remove();
  }, [callback]);
}
