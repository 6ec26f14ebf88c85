import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import SpringPressable from './SpringPressable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'surface' },
  tonal: { background: 'primaryTint', foreground: 'primary' },
  text: { background: 'transparent', foreground: 'primary' },
  destructive: { background: 'error', foreground: 'surface' },
  destructiveText: { background: 'transparent', foreground: 'error' },
};

function getButtonColors(variant, isDisabled) {
  if (!isDisabled) return VARIANTS[variant];
  const isFilled = VARIANTS[variant].background !== 'transparent';
  return { background: isFilled ? 'divider' : 'transparent', foreground: 'secondaryText' };
}

/** A pill whose label wraps. Paper's Button cuts its label to one line, which fails in French and at large sizes. */
const AppButton = ({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  style,
  ...pressableProps
}) => {
  const { background, foreground } = getButtonColors(variant, isDisabled);
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      {...pressableProps}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[foreground]} />}
      {!isLoading && icon && <Icon source={icon} size={20} color={colors[foreground]} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: sizes.control / 2,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});

export default AppButton;
