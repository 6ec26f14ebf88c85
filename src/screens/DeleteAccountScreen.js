import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DeletionSummary from '../components/account/DeletionSummary';
import AppButton from '../components/AppButton';
import Card from '../components/Card';
import FormContent from '../components/FormContent';
import FormField from '../components/FormField';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import { useSnackbar } from '../context/SnackbarContext';
import { useOnlineAction } from '../hooks/useOnlineAction';
import { useSessionActions } from '../hooks/useSession';
import { isConfirmationWord } from '../utils/accountDeletion';
import { clearImageCaches } from '../utils/imageCaches';

const DeleteAccountScreen = () => {
  const { t } = useTranslation('account');
  const { deleteAccount } = useSessionActions();
  const showSnackbar = useSnackbar();
  const { control, handleSubmit } = useForm({ mode: 'onTouched', defaultValues: { confirmation: '' } });

  const { run, isRunning, isOnline } = useOnlineAction(async () => {
    await deleteAccount();
    showSnackbar(t('deletion.done'));
    await clearImageCaches();
  });

  const deleteButton = (
    <AppButton
      variant="destructive"
      label={isOnline ? t('deletion.submit') : t('deletion.offline')}
      icon={isOnline ? undefined : 'cloud-off-outline'}
      isLoading={isRunning}
      isDisabled={!isOnline}
      onPress={handleSubmit(() => run())}
    />
  );

  return (
    <ScreenLayout header={<ScreenHeader isModal title={t('deletion.title')} />}>
      <FormContent footer={deleteButton}>
        <DeletionSummary />
        <Card>
          {/* The return key only closes the keyboard: the deletion takes a press on the button. */}
          <FormField
            control={control}
            name="confirmation"
            label={t('deletion.label')}
            hint={t('deletion.hint')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            validate={(text) => isConfirmationWord(text) || t('deletion.mismatch')}
          />
        </Card>
      </FormContent>
    </ScreenLayout>
  );
};

export default DeleteAccountScreen;
