import { StyleSheet, View } from 'react-native';
import { colors, radii, shadow, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import SpringPressable from './SpringPressable';

/** Tabs over one list. `options` are { value, label }. */
const SegmentedFilter = ({ options, value, onChange }) => (
  <View role="tablist" style={styles.track}>
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <SpringPressable
          key={option.value}
          role="tab"
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, isSelected && styles.selected]}>
            <AppText variant="label" align="center" color={isSelected ? 'text' : 'secondaryText'}>
              {option.label}
            </AppText>
          </View>
        </SpringPressable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.translucentSurface },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm, borderRadius: radii.pill },
  selected: { backgroundColor: colors.surface, ...shadow },
});

export default SegmentedFilter;
