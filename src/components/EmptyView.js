import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import AppButton from './AppButton';
import AppText from './AppText';
import Illustration from './Illustration';

/** Centred in a ScrollContent or a list. `action` holds AppButton props. `isCompact` fits under other content. */
const EmptyView = ({ illustration, title, message, action, isCompact, children }) => (
  <View style={styles.view}>
    <Illustration name={illustration} size={isCompact ? 104 : 168} hasHalo />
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

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  texts: { maxWidth: '100%', gap: spacing.sm, marginVertical: spacing.xs },
});

export default EmptyView;
