import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAccountActions } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';
import ItemPhoto from '../ItemPhoto';
import TickChip from './TickChip';

const PHOTO_SIZE = 48;
const MIN_TEXT_WIDTH = 88;

const GiftRow = ({ gift: { item, claim }, isGuestThanked }) => {
  const { t } = useTranslation('gifts');
  const { formatMoney } = useFormatters();
  const { updateClaim } = useAccountActions();
  const details = [
    claim.amount &&
      t('gift.pledge', { amount: formatMoney(claim.amount, item.currency, { isCompact: true }) }),
    claim.quantity > 1 && t('common:item.quantity', { count: claim.quantity }),
    claim.isThanked && !isGuestThanked && t('gift.alreadyThanked'),
  ].filter(Boolean);

  return (
    <View style={styles.row}>
      <ItemPhoto item={item} size={PHOTO_SIZE} />
      <View style={styles.texts}>
        <AppText numberOfLines={3}>{item.name}</AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="secondaryText">
            {details.join(' · ')}
          </AppText>
        )}
      </View>
      <TickChip
        text={claim.isReceived ? t('gift.received') : t('gift.notReceived')}
        label={t('gift.receivedLabel', { name: item.name })}
        isChecked={claim.isReceived}
        onChange={(isReceived) => updateClaim(claim.registryId, claim.id, { isReceived })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // With large text, the tick wraps to its own line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
});

export default GiftRow;
