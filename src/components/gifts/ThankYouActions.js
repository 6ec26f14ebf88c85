import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAccountActions } from '../../hooks/useAccount';
import { createThankYouText } from '../../utils/thankYouText';
import AppButton from '../AppButton';
import TickChip from './TickChip';

const ThankYouActions = ({ registryId, guest }) => {
  const { t } = useTranslation('gifts');
  const { shareSheet } = useServices();
  const { updateClaim } = useAccountActions();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const name = guest.giverName;
  const actionKey = guest.isThanked ? 'thankYou.againAction' : 'thankYou.action';

  const handleThankedChange = (isThanked) => {
    const changedGifts = guest.gifts.filter(({ claim }) => claim.isThanked !== isThanked);
    const updateClaims = (changes) =>
      changedGifts.forEach(({ claim }) => updateClaim(registryId, claim.id, changes));

    updateClaims({ isThanked });
    showSnackbar(isThanked ? t('guest.markedThanked', { name }) : t('guest.markedToThank', { name }), {
      label: t('guest.undo'),
      onPress: () => updateClaims({ isThanked: !isThanked }),
    });
  };

  const handleShare = async () => {
    const isShared = await shareSheet.shareText(createThankYouText(guest, t));
    if (!isShared || guest.isThanked) return;
    // Android reports every share as sent, so only the owner knows.
    const isSent = await requestConfirmation({
      title: t('thankYou.sentTitle', { name }),
      confirmLabel: t('thankYou.sentConfirm'),
      cancelLabel: t('thankYou.sentCancel'),
    });
    if (isSent) handleThankedChange(true);
  };

  return (
    <View style={styles.row}>
      <AppButton
        isCompact
        variant="tonal"
        icon="heart"
        label={t(actionKey)}
        aria-label={t(`${actionKey}Label`, { name })}
        onPress={handleShare}
        style={styles.button}
      />
      <TickChip
        text={guest.isThanked ? t('guest.thanked') : t('guest.notThanked')}
        label={t('guest.thankedLabel', { name })}
        isChecked={guest.isThanked}
        onChange={handleThankedChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  button: { flexGrow: 1, flexShrink: 1 },
});

export default ThankYouActions;
