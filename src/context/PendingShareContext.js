import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionState } from '../hooks/useSession';
import { useServices } from './ServicesContext';
import { useSnackbar } from './SnackbarContext';

const PendingShareContext = createContext({ pendingShare: null });

/** @returns {{ pendingShare: { text: string } | null, clearPendingShare: () => void }} */
export const usePendingShare = () => use(PendingShareContext);

/** Holds the latest share from another app until a screen takes it, so that it survives sign-in. */
export const PendingShareProvider = ({ children }) => {
  const { t } = useTranslation('items');
  const { Listener } = useServices().shareIntent;
  const showSnackbar = useSnackbar();
  const isSignedOut = useSessionState((state) => state.status === 'signedOut');
  const [pendingShare, setPendingShare] = useState(null);
  const value = useMemo(
    () => ({ pendingShare, clearPendingShare: () => setPendingShare(null) }),
    [pendingShare],
  );

  useEffect(() => {
    if (pendingShare && isSignedOut) showSnackbar(t('share.signInFirst'));
  }, [pendingShare, isSignedOut, showSnackbar, t]);

  return (
    <PendingShareContext value={value}>
      <Listener onShare={(text) => setPendingShare({ text })} />
      {children}
    </PendingShareContext>
  );
};
