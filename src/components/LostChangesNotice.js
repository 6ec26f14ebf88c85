import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { useAccountActions, useAccountState } from '../hooks/useAccount';
import Notice from './Notice';

/** Tells that the stored mutation queue was unreadable at start-up, until the user dismisses it. */
const LostChangesNotice = () => {
  const { t } = useTranslation();
  const hasLostChanges = useAccountState((state) => state.hasLostChanges);
  const { dismissLostChanges } = useAccountActions();
  if (!hasLostChanges) return null;

  return (
    <Notice
      tone="error"
      message={t('lostChanges')}
      action={{ label: t('close'), onPress: dismissLostChanges }}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});

export default LostChangesNotice;
