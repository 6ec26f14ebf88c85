import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, radii } from '../constants/theme';
import { playTickHaptic } from '../utils/haptics';
import SettingsRow from './SettingsRow';

/** The whole row is one switch, for the thumb and for screen readers. */
const SwitchRow = ({ isOn, onChange, isDisabled, ...rowProps }) => {
  const handlePress = () => {
    playTickHaptic();
    onChange(!isOn);
  };

  return (
    <SettingsRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      hasChevron={false}
      onPress={handlePress}
      accessory={
        <View aria-hidden style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
          <View style={styles.thumb}>{isOn && <Icon source="check" size={16} color={colors.primary} />}</View>
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});

export default SwitchRow;
