import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { announceOnIos } from '../utils/announcements';
import AppText from './AppText';

/** The label above a control, and its error or hint below. The control carries `label` for screen readers. */
const FieldFrame = ({ label, hint, error, style, children }) => {
  useEffect(() => announceOnIos(error), [error]);

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText variant="caption" color="error" role="alert" accessibilityLiveRegion="polite">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
});

export default FieldFrame;
