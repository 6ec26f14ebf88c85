import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';
import StatusChip from './StatusChip';

function getGivenLabel(item, t) {
  const giverNames = uniq(item.claims.map((claim) => claim.giverName));
  if (giverNames.length > 1) return t('item.given');
  return giverNames[0] ? t('item.givenBy', { name: giverNames[0] }) : t('item.alreadyOwned');
}

function getStatusChip(item, { t, formatMoney }) {
  if (!item.claims) {
    return (
      item.quantityWanted > 1 && {
        tone: 'neutral',
        label: t('item.quantity', { count: item.quantityWanted }),
      }
    );
  }
  if (item.status === 'given') return { tone: 'success', icon: 'check', label: getGivenLabel(item, t) };
  if (item.amountPledged > 0) {
    return {
      label: t('item.pledged', {
        amount: formatMoney(item.amountPledged, item.currency, { isCompact: true }),
      }),
    };
  }
  if (item.quantityWanted > 1) {
    return { label: t('item.partlyGiven', { count: item.quantityGiven, total: item.quantityWanted }) };
  }
  return { label: t('item.available') };
}

/** An item's status, which is absent while the surprise is kept, and its options. */
const ItemChips = ({ item }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOpen = item.status !== 'given';
  const chips = [
    getStatusChip(item, { t, formatMoney }),
    isOpen && item.isMustHave && { tone: 'accent', icon: 'heart', label: t('item.mustHave') },
    isOpen && item.isGroupGift && { tone: 'warning', icon: 'account-multiple', label: t('item.groupGift') },
    isOpen && item.acceptsSecondHand && { tone: 'success', label: t('item.secondHand') },
  ].filter(Boolean);
  if (chips.length === 0) return null;

  return (
    <View style={styles.chips}>
      {chips.map((chip) => (
        <StatusChip key={chip.label} {...chip} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
});

export default ItemChips;
