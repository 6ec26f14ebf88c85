import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAccountState } from '../../hooks/useAccount';
import { useSyncPhase } from '../../hooks/useSyncPhase';
import Notice from '../Notice';

const PHASE_APPEARANCES = {
  offline: { tone: 'warning', icon: 'cloud-off-outline' },
  saving: { tone: 'primary', icon: 'cloud-upload-outline' },
  saved: { tone: 'success', icon: 'cloud-check-outline' },
};

/** Returns null if there is nothing to say. No message may claim a save that a failure contradicts. */
function getPhaseMessageKey({ phase, pendingCount, failedCount, hasStorageError }) {
  if (phase === 'idle' || (phase === 'saved' && failedCount > 0)) return null;
  if (phase !== 'offline') return phase;
  if (hasStorageError) return 'offlineWithoutStorage';
  return pendingCount > 0 ? 'offlinePending' : 'offline';
}

const SyncBanner = () => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const route = useRoute();
  const phase = useSyncPhase();
  const pendingCount = useAccountState((state) => state.pendingCount);
  const failedCount = useAccountState((state) => state.failedMutations.length);
  const hasStorageError = useAccountState((state) => state.hasStorageError);
  const messageKey = getPhaseMessageKey({ phase, pendingCount, failedCount, hasStorageError });

  return (
    <>
      {messageKey && (
        <Notice
          {...PHASE_APPEARANCES[phase]}
          message={t(`banner.${messageKey}`, { count: pendingCount })}
          style={styles.notice}
        />
      )}
      {hasStorageError && (
        <Notice
          tone="error"
          icon="cellphone-remove"
          message={t('banner.storageError')}
          style={styles.notice}
        />
      )}
      {failedCount > 0 && route.name !== 'SyncIssues' && (
        <Notice
          tone="error"
          message={t('banner.failed', { count: failedCount })}
          action={{
            label: t('banner.review'),
            onPress: () => navigation.navigate('SyncIssues', undefined, { pop: true }),
          }}
          style={styles.notice}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});

export default SyncBanner;
