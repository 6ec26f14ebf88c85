import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../context/ConfirmationContext';
import { useAccountActions } from './useAccount';

/**
 * Returns `revealClaims(registry)`, for features that need claims. It offers to end "keep the surprise", and
 * resolves to whether claims are visible. They arrive with the next refresh, so `item.claims` can still be absent.
 */
export function useClaimsReveal() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { updateRegistry } = useAccountActions();

  return async function revealClaims(registry, { message = t('reveal.message') } = {}) {
    if (!registry.hideClaims) return true;
    const isConfirmed = await requestConfirmation({
      title: t('reveal.title'),
      message,
      confirmLabel: t('reveal.confirm'),
      cancelLabel: t('reveal.cancel'),
    });
    if (isConfirmed) updateRegistry(registry.id, { hideClaims: false });
    return isConfirmed;
  };
}
