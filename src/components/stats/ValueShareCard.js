import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import AppText from '../AppText';
import Card from '../Card';

const MIN_TEXT_WIDTH = 120;
const RING_SIZE = 96;
const RING_WIDTH = 12;
const RING = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: (RING_SIZE - RING_WIDTH) / 2,
  fill: 'none',
  strokeWidth: RING_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** The share given by value in one currency. `footnote` says which items it leaves out. */
const ValueShareCard = ({ share: { currency, givenAmount, totalAmount }, footnote }) => {
  const { t } = useTranslation('paid');
  const { formatMoney } = useFormatters();
  const flexBasis = useScaledWidth(MIN_TEXT_WIDTH);
  const ratio = totalAmount > 0 ? givenAmount / totalAmount : 0;
  const formatAmount = (amount) => formatMoney(amount, currency, { isCompact: true });

  return (
    <Card accessible style={styles.card}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} style={styles.drawing}>
          <Circle {...RING} stroke={colors.divider} />
          {ratio > 0 && (
            <Circle
              {...RING}
              stroke={colors.success}
              strokeLinecap="round"
              strokeDasharray={[ratio * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
        <AppText variant="title" allowFontScaling={false}>
          {t('stats.percentage', { value: Math.round(ratio * 100) })}
        </AppText>
      </View>
      <View style={[styles.texts, { flexBasis }]}>
        <AppText variant="heading">{t('stats.valueTitle')}</AppText>
        <AppText color="secondaryText">
          {t('stats.valueShare', { given: formatAmount(givenAmount), total: formatAmount(totalAmount) })}
        </AppText>
        {footnote ? (
          <AppText variant="caption" color="secondaryText">
            {footnote}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});

export default ValueShareCard;
