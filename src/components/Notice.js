import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { radii, sizes, spacing, tones } from '../constants/theme';
import { announceOnIos } from '../utils/announcements';
import AppText from './AppText';
import SpringPressable from './SpringPressable';

const DEFAULT_ICONS = {
  neutral: 'information-outline',
  primary: 'information-outline',
  accent: 'heart',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted message. With `action` ({ label, onPress }) the whole notice is a button. */
const Notice = ({ message, tone = 'primary', icon = DEFAULT_ICONS[tone], action, style }) => {
  const { color, tint } = tones[tone];
  const Container = action ? SpringPressable : View;

  useEffect(() => {
    if (tone === 'error') announceOnIos(message);
  }, [message, tone]);

  return (
    <Container
      aria-label={action && `${message} ${action.label}`}
      aria-live="polite"
      onPress={action?.onPress}
      style={[styles.notice, action && styles.pressable, { backgroundColor: tint }, style]}
    >
      <Icon source={icon} size={18} color={color} />
      <AppText variant="label" style={[styles.message, { color }]}>
        {message}
        {action && ' '}
        {action && (
          <AppText variant="label" style={[styles.actionLabel, { color }]}>
            {action.label}
          </AppText>
        )}
      </AppText>
    </Container>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.input,
  },
  pressable: { minHeight: sizes.touchTarget },
  message: { flex: 1 },
  actionLabel: { textDecorationLine: 'underline' },
});

export default Notice;
