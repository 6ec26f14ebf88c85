import { useTranslation } from 'react-i18next';
import { useAccountActions } from '../../hooks/useAccount';
import { useConfirmedOnlineAction } from '../../hooks/useConfirmedOnlineAction';
import { formatList } from '../../utils/thankYouText';
import OverflowMenu from '../OverflowMenu';

const GuestMenu = ({ registryId, guest, sameBrowserNames }) => {
  const { t } = useTranslation('gifts');
  const { resetClaim, resetGuestClaims } = useAccountActions();
  const claims = guest.gifts.map((gift) => gift.claim);
  const values = { name: guest.giverName, count: claims.length };
  const messages = [
    t('reset.message', values),
    sameBrowserNames.length > 0 && t('reset.sameBrowser', { names: formatList(sameBrowserNames, t) }),
  ];

  async function resetClaims() {
    if (claims[0].guestId) return resetGuestClaims(registryId, claims[0].id);
    // Recorded gifts have no guest token by which the server could find the others.
    for (const claim of claims) await resetClaim(registryId, claim.id);
  }

  const { run, isOnline } = useConfirmedOnlineAction({
    question: {
      title: t('reset.title', values),
      message: messages.filter(Boolean).join('\n\n'),
      confirmLabel: t('reset.confirm'),
      cancelLabel: t('reset.cancel'),
    },
    action: resetClaims,
    successMessage: t('reset.done', values),
  });

  return (
    <OverflowMenu
      label={t('guest.actions', values)}
      color="secondaryText"
      actions={[
        {
          label: isOnline ? t('reset.action') : t('reset.offlineAction'),
          icon: 'restore',
          isDestructive: isOnline,
          onPress: run,
        },
      ]}
    />
  );
};

export default GuestMenu;
