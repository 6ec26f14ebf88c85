import { Text } from 'react-native';
import { colors, typography } from '../constants/theme';

/** `variant` is a key of `typography`, and `color` a key of `colors`. */
const AppText = ({ variant = 'body', color = 'text', align, style, ...textProps }) => (
  <Text
    maxFontSizeMultiplier={2}
    {...textProps}
    style={[typography[variant], { color: colors[color], textAlign: align }, style]}
  />
);

export default AppText;
