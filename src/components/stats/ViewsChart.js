import { maxBy, sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { colors, fonts, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getAxisMaximum } from '../../utils/chartScale';
import AppText from '../AppText';
import Card from '../Card';

const PLOT_TOP = 8;
const PLOT_HEIGHT = 136;
const PLOT_BOTTOM = PLOT_TOP + PLOT_HEIGHT;
const CHART_HEIGHT = PLOT_BOTTOM + 22;
const AXIS_WIDTH = 32;
const BAR_WIDTH_RATIO = 0.7;
const AXIS_TEXT = { fontFamily: fonts.regular, fontSize: 11, fill: colors.secondaryText };
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Views per day. A touch, or a screen reader's adjust gesture, selects a day and shows its value. */
const ViewsChart = ({ days }) => {
  const { t } = useTranslation('paid');
  const { formatDate } = useFormatters();
  const lastIndex = days.length - 1;
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);

  const busiestDay = maxBy(days, (day) => day.viewCount);
  const axisMaximum = getAxisMaximum(busiestDay.viewCount);
  const slotWidth = Math.max(width - AXIS_WIDTH, 0) / days.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const getY = (viewCount) => PLOT_BOTTOM - (viewCount / axisMaximum) * PLOT_HEIGHT;
  const formatDay = (index, style) =>
    index === lastIndex ? t('stats.today') : formatDate(days[index].date, style);
  const selectedText = t('stats.dayValue', {
    day: formatDay(selectedIndex, 'dayMonth'),
    count: days[selectedIndex].viewCount,
  });

  const selectDay = (index) => setSelectedIndex(Math.min(Math.max(index, 0), lastIndex));
  const handleTouch = ({ nativeEvent }) =>
    selectDay(Math.floor((nativeEvent.locationX - AXIS_WIDTH) / slotWidth));
  const handleAdjust = ({ nativeEvent }) =>
    selectDay(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          {t('stats.chartTitle')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('stats.period')}
        </AppText>
      </View>
      <AppText variant="label" color="primary">
        {selectedText}
      </AppText>
      <View
        accessible
        role="slider"
        aria-label={t('stats.chartSummary', { count: sumBy(days, (day) => day.viewCount) })}
        aria-valuetext={selectedText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAdjust}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        style={styles.plot}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          {[0, axisMaximum / 2, axisMaximum].map((tick) => [
            <Line
              key="line"
              x1={AXIS_WIDTH}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.divider}
            />,
            <SvgText
              key="label"
              x={AXIS_WIDTH - spacing.sm}
              y={getY(tick) + 4}
              textAnchor="end"
              {...AXIS_TEXT}
            >
              {tick}
            </SvgText>,
          ])}
          {days.map(({ date, viewCount }, index) => (
            <Rect
              key={date}
              x={AXIS_WIDTH + index * slotWidth + (slotWidth - barWidth) / 2}
              y={getY(viewCount)}
              width={barWidth}
              height={PLOT_BOTTOM - getY(viewCount)}
              rx={barWidth / 2}
              fill={index === selectedIndex ? colors.primary : colors.primaryPastel}
            />
          ))}
          {[
            { index: 0, x: AXIS_WIDTH, anchor: 'start' },
            { index: Math.floor(lastIndex / 2), x: (AXIS_WIDTH + width) / 2, anchor: 'middle' },
            { index: lastIndex, x: width, anchor: 'end' },
          ].map(({ index, x, anchor }) => (
            <SvgText key={anchor} x={x} y={CHART_HEIGHT - 4} textAnchor={anchor} {...AXIS_TEXT}>
              {formatDay(index, 'short')}
            </SvgText>
          ))}
        </Svg>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // `box-only` makes touch positions relative to the plot, not to the bar under the finger.
  plot: { height: CHART_HEIGHT, marginTop: spacing.sm, pointerEvents: 'box-only' },
});

export default ViewsChart;
