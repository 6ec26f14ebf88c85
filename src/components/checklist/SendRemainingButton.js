import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHECKLIST_CATEGORIES } from '../../api/generated/limits';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { formatRemainingEntries } from '../../utils/checklist';
import AppButton from '../AppButton';
import AppDialog from '../AppDialog';
import AppIconButton from '../AppIconButton';
import SettingsRow from '../SettingsRow';

/** Shares all of `remainingEntries`, or one category of them, as text. It needs no connection. */
const SendRemainingButton = ({ remainingEntries }) => {
  const { t } = useTranslation('checklist');
  const { shareSheet } = useServices();
  const showSnackbar = useSnackbar();
  const [isChoosing, setIsChoosing] = useState(false);

  const categoryOptions = CHECKLIST_CATEGORIES.map((category) => ({
    title: t(`common:categories.${category}`),
    entries: remainingEntries.filter((entry) => entry.category === category),
  })).filter(({ entries }) => entries.length > 0);

  const handleClose = () => setIsChoosing(false);
  const handleSend = async (entries) => {
    handleClose();
    try {
      await shareSheet.shareText(formatRemainingEntries(t, entries));
    } catch {
      showSnackbar(t('send.failed'));
    }
  };

  return (
    <>
      <AppIconButton
        icon="send-outline"
        color="primary"
        background="translucentSurface"
        label={t('send.title')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <AppDialog title={t('send.title')} message={t('send.message')} onDismiss={handleClose}>
          <AppButton
            icon="send-outline"
            label={t('send.everything', { count: remainingEntries.length })}
            onPress={() => handleSend(remainingEntries)}
          />
          <View>
            {categoryOptions.map(({ title, entries }) => (
              <SettingsRow
                key={title}
                title={title}
                value={t('send.remaining', { count: entries.length })}
                onPress={() => handleSend(entries)}
              />
            ))}
          </View>
          <AppButton variant="text" label={t('common:cancel')} onPress={handleClose} />
        </AppDialog>
      )}
    </>
  );
};

export default SendRemainingButton;
