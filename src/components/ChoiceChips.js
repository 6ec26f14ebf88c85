import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import SpringPressable from './SpringPressable';

const CHIP_HEIGHT = 36;

/**
 * One choice among `options` ({ value, label }). `label` names the group for screen readers.
 * `background` is a key of `colors`: use 'surface' on the gradient.
 */
const ChoiceChips = ({ label, options, value, onChange, background = 'neutralTint', style }) => (
  <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <SpringPressable
          key={option.value}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors[background] }]}>
            <AppText variant="label" color={isSelected ? 'surface' : 'text'}>
              {option.label}
            </AppText>
          </View>
        </SpringPressable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { maxWidth: '100%', paddingVertical: (sizes.touchTarget - CHIP_HEIGHT) / 2 },
  chip: {
    minHeight: CHIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});

export default ChoiceChips;
