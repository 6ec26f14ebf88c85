import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useSessionActions, useSessionState } from '../../hooks/useSession';
import { clearImageCaches } from '../../utils/imageCaches';
import SettingsRow from '../SettingsRow';

const countUnsavedChanges = ({ pendingCount, failedMutations }) =>
  pendingCount + sumBy(failedMutations, ({ dependants }) => 1 + dependants.length);

function getQuestion(t, unsavedCount) {
  if (unsavedCount === 0) {
    return {
      title: t('signOut.question'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
    };
  }
  return {
    title: t('signOut.unsavedTitle', { count: unsavedCount }),
    message: t('signOut.unsavedMessage', { count: unsavedCount }),
    confirmLabel: t('signOut.unsavedConfirm'),
    cancelLabel: t('signOut.unsavedCancel'),
    isDestructive: true,
  };
}

const SignOutRow = () => {
  const { t } = useTranslation('account');
  const account = useSessionState((state) => state.account);
  const { signOut } = useSessionActions();
  const requestConfirmation = useConfirmation();
  const [isFlushing, setIsFlushing] = useState(false);

  const handlePress = async () => {
    setIsFlushing(true);
    await account.actions.flushQueue();
    setIsFlushing(false);

    // Read from the store, because this render's state predates the flush.
    const unsavedCount = countUnsavedChanges(account.store.getState());
    if (!(await requestConfirmation(getQuestion(t, unsavedCount)))) return;
    await signOut();
    await clearImageCaches();
  };

  return (
    <SettingsRow
      icon="logout"
      tone="warning"
      title={t('signOut.title')}
      disabled={isFlushing}
      aria-busy={isFlushing}
      accessory={isFlushing && <ActivityIndicator color={colors.primary} />}
      hasChevron={false}
      onPress={handlePress}
    />
  );
};

export default SignOutRow;
