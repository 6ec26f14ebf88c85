import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAccountActions, useAccountState, useApi } from '../../hooks/useAccount';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import SettingsRow from '../SettingsRow';

const ExportRow = () => {
  const { t } = useTranslation('account');
  const api = useApi();
  const { flushQueue } = useAccountActions();
  const hasHiddenClaims = useAccountState((state) => state.registries.some(({ hideClaims }) => hideClaims));
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  const confirmReveal = () =>
    requestConfirmation({
      title: t('export.surpriseTitle'),
      message: t('export.surpriseMessage'),
      confirmLabel: t('export.surpriseConfirm'),
      cancelLabel: t('common:reveal.cancel'),
    });

  const { run, isRunning, isOnline } = useOnlineAction(async () => {
    await flushQueue();
    const { url } = await api.account.createExportLink();
    // The system browser has a download manager on both platforms, unlike the in-app browser of iOS.
    await Linking.openURL(url);
    showSnackbar(t('export.opened'));
  });

  const handlePress = async () => {
    // Offline there is nothing to confirm: `run` only gives the reason.
    if (isOnline && hasHiddenClaims && !(await confirmReveal())) return;
    await run();
  };

  return (
    <SettingsRow
      icon="download"
      tone={isOnline ? 'primary' : 'neutral'}
      title={t('export.title')}
      description={isOnline ? undefined : t('export.offline')}
      aria-busy={isRunning}
      accessory={isRunning && <ActivityIndicator color={colors.primary} />}
      hasChevron={isOnline && !isRunning}
      onPress={handlePress}
    />
  );
};

export default ExportRow;
