import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAccountActions } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';
import ItemPhoto from '../ItemPhoto';
import SpringPressable from '../SpringPressable';
import TickChip from './TickChip';

const PHOTO_SIZE = 48;
const MIN_ITEM_WIDTH = 140;

const GiftRow = ({ gift: { item, claim }, isGuestThanked }) => {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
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
      <SpringPressable
        onPress={() => navigation.navigate('ItemDetail', { registryId: claim.registryId, itemId: item.id })}
        style={styles.item}
      >
        <ItemPhoto item={item} size={PHOTO_SIZE} />
        <View style={styles.texts}>
          <AppText numberOfLines={3}>{item.name}</AppText>
          {details.length > 0 && (
            <AppText variant="caption" color="secondaryText">
              {details.join(' · ')}
            </AppText>
          )}
        </View>
      </SpringPressable>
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
    columnGap: spacing.sm,
  },
  item: {
    flexGrow: 1,
    flexBasis: MIN_ITEM_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
});

export default GiftRow;
