import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/ApiError';
import { useServices } from '../context/ServicesContext';
import { useAccountActions } from './useAccount';
import { useErrorMessage } from './useErrorMessage';

/** Buys or restores a subscription, and has the server verify its receipt. `notice` explains any other outcome. */
export function usePurchase({ onSuccess }) {
  const { t } = useTranslation('paid');
  const { billing } = useServices();
  const { submitReceipt } = useAccountActions();
  const getErrorMessage = useErrorMessage();
  const [runningAction, setRunningAction] = useState(null);
  const [notice, setNotice] = useState(null);

  const describeError = (error) => {
    if (!(error instanceof ApiError)) return t('upgrade.failed');
    const isRefusal = ['invalid_receipt', 'receipt_in_use'].includes(error.code);
    return isRefusal ? getErrorMessage(error) : t('upgrade.unconfirmed');
  };

  const runAction = async (name, getReceipt, noReceiptMessage) => {
    if (runningAction) return;
    setRunningAction(name);
    setNotice(null);
    try {
      const receipt = await getReceipt();
      if (!receipt) return setNotice({ tone: 'neutral', message: noReceiptMessage });
      const user = await submitReceipt(receipt);
      if (user.isPremium) onSuccess();
      else setNotice({ tone: 'neutral', message: t('upgrade.nothingToRestore') });
    } catch (error) {
      setNotice({ tone: 'error', message: describeError(error) });
    } finally {
      setRunningAction(null);
    }
  };

  return {
    runningAction,
    notice,
    purchase: (offerId) => runAction('purchase', () => billing.purchase(offerId), t('upgrade.cancelled')),
    restore: () => runAction('restore', () => billing.restore(), t('upgrade.nothingToRestore')),
  };
}
