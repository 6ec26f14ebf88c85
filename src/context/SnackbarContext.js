import { createContext, use, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../constants/theme';
import { announceOnIos } from '../utils/announcements';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;

const ShowSnackbarContext = createContext(null);
const SnackbarHeightContext = createContext(0);

/** @returns {(message: string, action?: { label: string, onPress: () => void }) => void} */
export const useSnackbar = () => use(ShowSnackbarContext);

/** 0 while no snackbar shows. The FAB rises by this height. */
export const useSnackbarHeight = () => use(SnackbarHeightContext);

export const SnackbarProvider = ({ children }) => {
  const insets = useSafeAreaInsets();
  const [snackbar, setSnackbar] = useState({ key: 0, isVisible: false });
  const [height, setHeight] = useState(0);

  const showSnackbar = useCallback((message, action) => {
    // A new key restarts the timer for a message that replaces another.
    setSnackbar(({ key }) => ({ key: key + 1, isVisible: true, message, action }));
    announceOnIos(message);
  }, []);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <SnackbarHeightContext value={snackbar.isVisible ? height : 0}>{children}</SnackbarHeightContext>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[styles.container, { bottom: insets.bottom + sizes.tabBar + spacing.md }]}
      >
        <Snackbar
          key={snackbar.key}
          visible={snackbar.isVisible}
          action={snackbar.action}
          duration={snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          onDismiss={() => setSnackbar((current) => ({ ...current, isVisible: false }))}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height + spacing.sm)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      </KeyboardStickyView>
    </ShowSnackbarContext>
  );
};

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  wrapper: { position: 'relative', paddingBottom: 0 },
  snackbar: { margin: 0, borderRadius: radii.input },
});
