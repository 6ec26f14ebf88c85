import { StyleSheet, View } from 'react-native';
import { colors, radii, shadow, spacing } from '../constants/theme';
import SpringPressable from './SpringPressable';

/** A button when it has `onPress`. */
const Card = ({ style, ...props }) => {
  const Container = props.onPress ? SpringPressable : View;
  return <Container {...props} style={[styles.card, style]} />;
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadow,
  },
});

export default Card;
