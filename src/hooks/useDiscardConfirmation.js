import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../context/ConfirmationContext';

/** Returns `confirmDiscard()`, which resolves to whether the user agrees to lose typed input. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return () =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}
