import { noop } from 'es-toolkit';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAccountActions, useAccountState } from './useAccount';
import { useForegroundEffect } from './useForegroundEffect';

/** Sends the store's current receipt to the server, so that a renewal or an interrupted purchase takes effect. */
export function useEntitlementSync() {
  const { billing } = useServices();
  const { submitReceipt } = useAccountActions();
  const isOnline = useAccountState((state) => state.isOnline);

  useForegroundEffect(
    useCallback(() => {
      if (!isOnline) return;
      billing
        .entitlement()
        .then((receipt) => receipt && submitReceipt(receipt))
        // "Restore purchases" repeats this request and explains a failure.
        .catch(noop);
    }, [billing, isOnline, submitReceipt]),
  );
}
