import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { radii, spacing, tones } from '../constants/theme';
import AppText from './AppText';

const StatusChip = ({ label, icon, tone = 'primary' }) => (
  <View style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
    {icon && <Icon source={icon} size={14} color={tones[tone].color} />}
    <AppText variant="small" numberOfLines={2} style={[styles.label, { color: tones[tone].color }]}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
});

export default StatusChip;
