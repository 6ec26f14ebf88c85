import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { colors, radii, spacing } from '../constants/theme';
import { useSnackbarHeight } from '../context/SnackbarContext';

/** Scrolling content under it needs `sizes.fabClearance` of bottom padding. */
const AppFab = ({ label, icon = 'plus', onPress }) => {
  const snackbarHeight = useSnackbarHeight();
  return (
    <FAB
      icon={icon}
      label={label}
      color={colors.surface}
      labelMaxFontSizeMultiplier={1.3}
      onPress={onPress}
      style={[styles.fab, { bottom: spacing.lg + snackbarHeight }]}
    />
  );
};

const styles = StyleSheet.create({
  fab: { position: 'absolute', right: spacing.lg, borderRadius: radii.row, backgroundColor: colors.primary },
});

export default AppFab;
