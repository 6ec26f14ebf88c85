import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { backgroundGradient } from '../constants/theme';

/** Fills the window, and keeps its children below the status bar. */
const GradientBackground = ({ children }) => {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={backgroundGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.background, { paddingTop: insets.top }]}
    >
      {children}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  background: { flex: 1 },
});

export default GradientBackground;
