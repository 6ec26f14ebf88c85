import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import AppButton from '../components/AppButton';
import AppText from '../components/AppText';
import EmptyView from '../components/EmptyView';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import FailedChangeCard from '../components/sync/FailedChangeCard';
import { spacing } from '../constants/theme';
import { useConfirmation } from '../context/ConfirmationContext';
import { useSnackbar } from '../context/SnackbarContext';
import { useAccountActions, useAccountState } from '../hooks/useAccount';
import { useContentStyle } from '../hooks/useContentStyle';
import { isPhotoFailure } from '../store/queue';
import { getChangeTitle } from '../utils/failedChanges';

function getDiscardQuestion(t, failure) {
  if (isPhotoFailure(failure)) {
    return {
      title: t('discard.photoTitle'),
      message: t('discard.photoMessage'),
      confirmLabel: t('issues.discardPhoto'),
    };
  }
  return {
    title: t('discard.title'),
    message: t(failure.dependants.length > 0 ? 'discard.messageWithDependants' : 'discard.message'),
  };
}

const SyncIssuesScreen = ({ navigation }) => {
  const { t } = useTranslation('sync');
  const failures = useAccountState((state) => state.failedMutations);
  const hasPendingChanges = useAccountState((state) => state.pendingCount > 0);
  const { retryMutation, discardMutation } = useAccountActions();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const contentStyle = useContentStyle();

  const discardAfterConfirmation = async (selectedFailures, question) => {
    const isConfirmed = await requestConfirmation({
      confirmLabel: t('issues.discard'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
      ...question,
    });
    if (!isConfirmed) return;
    selectedFailures.forEach((failure) => discardMutation(failure.id));
    showSnackbar(t('discard.done', { count: selectedFailures.length }));
  };

  const handleDiscard = (failure) => {
    const question = getDiscardQuestion(t, failure);
    discardAfterConfirmation([failure], {
      ...question,
      message: `${getChangeTitle(t, failure)}\n\n${question.message}`,
    });
  };

  const handleDiscardAll = () => {
    discardAfterConfirmation(failures, {
      title: t('discard.allTitle', { total: failures.length }),
      message: t('discard.allMessage'),
    });
  };

  const handleRetry = async (failure) => showSnackbar(t(`retry.${await retryMutation(failure.id)}`));

  const emptyState = hasPendingChanges ? 'pending' : 'saved';

  return (
    <ScreenLayout header={<ScreenHeader isModal title={t('issues.title')} />}>
      <FlatList
        data={failures}
        keyExtractor={(failure) => failure.id}
        contentContainerStyle={[contentStyle, styles.content]}
        renderItem={({ item: failure }) => (
          <FailedChangeCard
            failure={failure}
            onRetry={() => handleRetry(failure)}
            onDiscard={() => handleDiscard(failure)}
            onUpgrade={() => navigation.navigate('Upgrade', { isRegistryLimitReached: true })}
          />
        )}
        ListHeaderComponent={
          failures.length > 0 ? (
            <AppText color="secondaryText" style={styles.introduction}>
              {t('issues.introduction', { count: failures.length })}
            </AppText>
          ) : null
        }
        ListFooterComponent={
          failures.length > 1 ? (
            <AppButton variant="destructiveText" label={t('issues.discardAll')} onPress={handleDiscardAll} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyView
            illustration={hasPendingChanges ? 'cloud' : 'logo'}
            title={t(`empty.${emptyState}.title`)}
            message={t(`empty.${emptyState}.message`)}
            action={{ label: t('common:done'), onPress: () => navigation.goBack(), style: styles.doneButton }}
          />
        }
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  doneButton: { minWidth: 160 },
  introduction: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});

export default SyncIssuesScreen;
