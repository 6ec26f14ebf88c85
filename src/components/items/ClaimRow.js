import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useAccountActions } from '../../hooks/useAccount';
import { useConfirmedOnlineAction } from '../../hooks/useConfirmedOnlineAction';
import { useFormatters } from '../../hooks/useFormatters';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Avatar from '../Avatar';
import IconTile from '../IconTile';

const ClaimRow = ({ item, claim }) => {
  const { t } = useTranslation('items');
  const { formatDate, formatMoney } = useFormatters();
  const { resetClaim } = useAccountActions();
  // An "already owned" record has no giver.
  const { giverName } = claim;
  const resetLabel = giverName ? t('claims.resetGift', { name: giverName }) : t('claims.resetOwned');
  const hasQuantity = Math.max(item.quantityWanted, claim.quantity) > 1;
  const share = claim.amount
    ? formatMoney(claim.amount, item.currency, { isCompact: true })
    : hasQuantity && t('common:item.quantity', { count: claim.quantity });

  const reset = useConfirmedOnlineAction({
    question: {
      title: t(giverName ? 'claims.resetGiftTitle' : 'claims.resetOwnedTitle', { name: giverName }),
      message: t(claim.amount ? 'claims.resetPledgeMessage' : 'claims.resetMessage', {
        name: item.name,
        share,
      }),
      confirmLabel: t('claims.resetConfirm'),
      cancelLabel: t('claims.resetCancel'),
    },
    action: () => resetClaim(item.registryId, claim.id),
    successMessage: t('claims.resetDone'),
  });

  return (
    <View style={styles.row}>
      {giverName ? (
        <Avatar name={giverName} />
      ) : (
        <IconTile icon="home-outline" tone="success" size={sizes.touchTarget} />
      )}
      <View style={styles.content}>
        <View style={styles.header}>
          <View style={styles.content}>
            <AppText variant="heading">{giverName ?? t('common:item.alreadyOwned')}</AppText>
            <AppText variant="caption" color="secondaryText">
              {compact([share, formatDate(claim.createdAt, 'dayMonth')]).join(' · ')}
            </AppText>
          </View>
          <AppButton
            variant="text"
            isCompact
            label={t('claims.reset')}
            aria-label={resetLabel}
            isDisabled={!reset.isOnline || reset.isRunning}
            onPress={reset.run}
            style={styles.resetButton}
          />
        </View>
        {claim.message && (
          <AppText color="secondaryText" selectable>
            {t('claims.message', { message: claim.message })}
          </AppText>
        )}
        {claim.contact && (
          <AppText variant="caption" color="secondaryText" selectable>
            {t('claims.contact', { contact: claim.contact })}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  content: { flex: 1, gap: 2 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  resetButton: { marginRight: -spacing.md },
});

export default ClaimRow;
