import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, radii, spacing } from '../constants/theme';
import { useContentStyle } from '../hooks/useContentStyle';
import Card from './Card';

const PULSE_DURATION_MS = 700;

/** One placeholder card for each of `heights`, which match the cards that will replace them. */
const SkeletonList = ({ heights }) => {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[contentStyle, styles.list, { opacity }]}
    >
      {heights.map((height, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.longLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  list: { flexShrink: 1, gap: spacing.md, overflow: 'hidden' },
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  tile: { width: 44, height: 44, borderRadius: radii.photo, backgroundColor: colors.divider },
  lines: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
  line: { width: '40%', height: 12, borderRadius: radii.pill, backgroundColor: colors.divider },
  longLine: { width: '75%' },
});

export default SkeletonList;
