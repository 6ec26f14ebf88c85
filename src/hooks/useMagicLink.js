import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../context/SnackbarContext';
import { useErrorMessage } from './useErrorMessage';
import { useSessionActions, useSessionState } from './useSession';

const MAGIC_LINK_PATTERN = /^nidelle:\/\/\/?sign-in\/?\?token=([\w-]+)/;

/** Signs in with the link that opened the app, on a cold or a warm start. A signed-in app ignores the link. */
export function useMagicLink() {
  const { t } = useTranslation('signIn');
  const status = useSessionState((state) => state.status);
  const { verifyToken } = useSessionActions();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const isRestoring = status === 'restoring';

  const handleUrl = useEffectEvent(async (url) => {
    const token = url?.match(MAGIC_LINK_PATTERN)?.[1];
    if (!token || status !== 'signedOut') return;
    showSnackbar(t('link.verifying'));
    try {
      await verifyToken(token);
      showSnackbar(t('link.verified'));
    } catch (error) {
      showSnackbar(error.code === 'invalid_code' ? t('link.invalid') : getErrorMessage(error));
    }
  });

  useEffect(() => {
    if (isRestoring) return undefined;
    Linking.getInitialURL().then((url) => handleUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [isRestoring]);
}
