import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadow, spacing } from '../constants/theme';
import { useContentStyle } from '../hooks/useContentStyle';

// Room under the focused field for its error or, without a footer, for the button that follows it.
const FIELD_CLEARANCE = 48;
const INLINE_BUTTON_CLEARANCE = 120;

/** A form on a screen without the tab bar. The focused field and the `footer` buttons stay above the keyboard. */
const FormContent = ({ footer, children }) => {
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footer ? footerHeight - insets.bottom + FIELD_CLEARANCE : INLINE_BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    ...shadow,
  },
});

export default FormContent;
