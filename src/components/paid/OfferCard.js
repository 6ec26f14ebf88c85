import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import AppText from '../AppText';
import Card from '../Card';
import StatusChip from '../StatusChip';

const MIN_WIDTH = 130;

const OfferCard = ({ offer, savingPercentage, isSelected, onSelect }) => {
  const { t } = useTranslation('paid');
  const { formatMoney } = useFormatters();
  const flexBasis = useScaledWidth(MIN_WIDTH);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, { flexBasis }, isSelected && styles.selected]}
    >
      <View style={styles.titleRow}>
        <AppText variant="heading" style={styles.title}>
          {t(`upgrade.periods.${offer.period}`)}
        </AppText>
        <Icon
          source={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? colors.primary : colors.outline}
        />
      </View>
      <AppText variant="title">{formatMoney(offer.price, offer.currency)}</AppText>
      {savingPercentage > 0 ? (
        <StatusChip tone="success" label={t('upgrade.saving', { percentage: savingPercentage })} />
      ) : (
        <AppText variant="caption" color="secondaryText">
          {t('upgrade.cancelAnyTime')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.md + 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  titleRow: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});

export default OfferCard;
