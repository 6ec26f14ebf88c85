import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { radii, tones } from '../constants/theme';

const IconTile = ({ icon, tone = 'primary', size = 40 }) => (
  <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
    <Icon source={icon} size={Math.round(size * 0.52)} color={tones[tone].color} />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.photo },
});

export default IconTile;
