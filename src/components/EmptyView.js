import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../constants/theme';
import AppButton from './AppButton';
import AppText from './AppText';
import Illustration from './Illustration';

const SHORT_WINDOW_HEIGHT = 700;

/** Returns 0 for no illustration. On a short phone, a larger one would push the action below the fold. */
function getIllustrationSize({ isCompact, windowHeight }) {
  if (windowHeight < SHORT_WINDOW_HEIGHT) return isCompact ? 0 : 104;
  return isCompact ? 104 : 168;
}

/** Centred in a ScrollContent or a list. `action` holds AppButton props. `isCompact` fits under other content. */
const EmptyView = ({ illustration, title, message, action, isCompact, children }) => {
  const size = getIllustrationSize({ isCompact, windowHeight: useWindowDimensions().height });
  return (
    <View style={styles.view}>
      {size > 0 && <Illustration name={illustration} size={size} hasHalo />}
      <View style={styles.texts}>
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <AppButton {...action} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  texts: { maxWidth: '100%', gap: spacing.sm, marginVertical: spacing.xs },
});

export default EmptyView;
