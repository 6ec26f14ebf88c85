import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { playTickHaptic } from '../../utils/haptics';
import SpringPressable from '../SpringPressable';
import StatusChip from '../StatusChip';

/** A StatusChip that is a checkbox. `text` follows the state, and `label`, for screen readers, does not. */
const TickChip = ({ text, label, isChecked, onChange }) => {
  const handlePress = () => {
    playTickHaptic();
    onChange(!isChecked);
  };

  return (
    <SpringPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      style={styles.target}
    >
      <StatusChip
        label={text}
        icon={isChecked ? 'check-circle' : 'checkbox-blank-circle-outline'}
        tone={isChecked ? 'success' : 'primary'}
      />
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
});

export default TickChip;
