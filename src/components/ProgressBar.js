import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';

/** `label` says the progress in words. `track` is a key of `colors`: use 'surface' on the gradient. */
const ProgressBar = ({ value, max, label, track = 'divider' }) => {
  const percentage = max > 0 ? Math.min(Math.round((value / max) * 100), 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors[track] }]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: radii.pill },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.success },
});

export default ProgressBar;
