import { StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, radii, sizes } from '../constants/theme';
import SpringPressable from './SpringPressable';

/** `label` is what screen readers say. `color` and `background` are keys of `colors`. */
const AppIconButton = ({
  icon,
  label,
  color = 'text',
  background = 'transparent',
  isDisabled,
  style,
  ...pressableProps
}) => (
  <SpringPressable
    aria-label={label}
    disabled={isDisabled}
    {...pressableProps}
    style={[styles.button, { backgroundColor: colors[background] }, style]}
  >
    <Icon source={icon} size={24} color={isDisabled ? colors.outline : colors[color]} />
  </SpringPressable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default AppIconButton;
