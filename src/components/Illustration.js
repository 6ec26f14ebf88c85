import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { ILLUSTRATIONS } from '../constants/illustrations';
import { colors, radii } from '../constants/theme';

const HALO_SCALE = 1.2;

/** A decorative drawing. `name` is a key of ILLUSTRATIONS. */
const Illustration = ({ name, size = 160, hasHalo }) => {
  const frameSize = hasHalo ? size * HALO_SCALE : size;
  return (
    <View aria-hidden style={[styles.frame, hasHalo && styles.halo, { width: frameSize, height: frameSize }]}>
      <Image source={ILLUSTRATIONS[name]} alt="" style={{ width: size, height: size }} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.pill, backgroundColor: colors.translucentSurface },
});

export default Illustration;
