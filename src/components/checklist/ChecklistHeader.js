import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import ProgressBar from '../ProgressBar';
import TabHeader from '../TabHeader';
import SendRemainingButton from './SendRemainingButton';

/** Keeps its height while `entries` is null, so that nothing moves when they arrive. */
const ChecklistHeader = ({ entries }) => {
  const { t } = useTranslation('checklist');
  const totalCount = entries?.length ?? 0;
  const remainingEntries = entries?.filter((entry) => !entry.done) ?? [];
  const doneCount = totalCount - remainingEntries.length;
  const summary = totalCount > 0 ? t('progress', { count: doneCount, total: totalCount }) : t('tagline');

  return (
    <>
      <TabHeader title={t('title')} overline={summary}>
        <View style={styles.action}>
          {remainingEntries.length > 0 && <SendRemainingButton remainingEntries={remainingEntries} />}
        </View>
      </TabHeader>
      <View style={styles.progress}>
        <ProgressBar value={doneCount} max={totalCount} label={summary} track="surface" />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  action: { marginRight: spacing.sm },
  progress: { paddingHorizontal: spacing.lg + spacing.xs, paddingBottom: spacing.md },
});

export default ChecklistHeader;
