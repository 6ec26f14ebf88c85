import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useTranslation } from 'react-i18next';
import { colors, radii, spacing } from '../constants/theme';
import AppText from './AppText';

/**
 * Open while mounted, and centred above the keyboard. Put its fields and stacked buttons in `children`.
 * Pass `isScrollable={false}` when `children` holds a list of its own. It renders in Paper's portal, where
 * navigation, snackbar and confirmation hooks are unavailable: call them in the parent.
 */
const AppDialog = ({ title, message, isScrollable = true, onDismiss, children }) => {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  const content = (
    <View style={[styles.content, !isScrollable && styles.shrinkable]}>
      <View style={styles.texts}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {message ? <AppText color="secondaryText">{message}</AppText> : null}
      </View>
      {children}
    </View>
  );

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('close')}
        style={[styles.frame, { paddingBottom: spacing.lg + keyboardHeight }]}
        contentContainerStyle={styles.surface}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.shrinkable}>
          {isScrollable ? <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView> : content}
        </View>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  frame: { padding: spacing.lg },
  surface: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: radii.card + spacing.xs,
    backgroundColor: colors.surface,
  },
  shrinkable: { flexShrink: 1 },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg },
  texts: { gap: spacing.sm, marginBottom: spacing.sm },
});

export default AppDialog;
