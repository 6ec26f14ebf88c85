import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones } from '../constants/theme';
import AppText from './AppText';

const AVATAR_TONES = [tones.accent, tones.primary, tones.success, tones.warning];

/** The initial of `name`, in a colour that stays the same for that name. */
const Avatar = ({ name }) => {
  const [initial] = [...name.toUpperCase()];
  const { color, tint } = AVATAR_TONES[(initial.codePointAt(0) + name.length) % AVATAR_TONES.length];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: tint }]}>
      <AppText variant="heading" allowFontScaling={false} style={{ color }}>
        {initial}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default Avatar;
