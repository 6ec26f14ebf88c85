import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';

/** The large title of a tab's first screen. `children` are the actions on the right. */
const TabHeader = ({ title, overline, children }) => (
  <View style={styles.header}>
    <View style={styles.texts}>
      {overline ? (
        <AppText color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {overline}
        </AppText>
      ) : null}
      <AppText variant="display" role="heading" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1 },
});

export default TabHeader;
