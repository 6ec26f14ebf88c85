import { useCallback, useEffect, useState } from 'react';
import { ApiError } from '../api/ApiError';
import { useServices } from '../context/ServicesContext';
import { useAccountState, useApi } from './useAccount';
import { useForegroundEffect } from './useForegroundEffect';

/**
 * Registers this phone for pushes while the user is entitled to them and the system allows them.
 * With `shouldPrompt` it asks for permission. Returns whether permission is granted, or null until that is known.
 */
export function usePushRegistration({ shouldPrompt }) {
  const { push, crashReporter } = useServices();
  const api = useApi();
  const isEntitled = useAccountState(({ user }) => user.isPremium && user.isPushAvailable);
  const isOnline = useAccountState((state) => state.isOnline);
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    if (isEntitled && shouldPrompt) push.requestPermission().then(setIsGranted);
  }, [isEntitled, push, shouldPrompt]);

  // The user can change the permission in the system's settings.
  useForegroundEffect(
    useCallback(() => {
      if (isEntitled) push.hasPermission().then(setIsGranted);
    }, [isEntitled, push]),
  );

  useEffect(() => {
    if (!isEntitled || !isGranted || !isOnline) return;
    push
      .getToken()
      .then(api.pushTokens.registerPushToken)
      // A failed request is repeated on the next connection or start.
      .catch((error) => error instanceof ApiError || crashReporter.reportError(error));
  }, [api, crashReporter, isEntitled, isGranted, isOnline, push]);

  return isGranted;
}
