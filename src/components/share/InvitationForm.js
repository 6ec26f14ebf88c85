import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAccountActions, useAccountState } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import AppButton from '../AppButton';
import Card from '../Card';
import EmailField from '../EmailField';

const InvitationForm = ({ registryId }) => {
  const { t } = useTranslation('share');
  const { inviteCoOwner } = useAccountActions();
  const isOnline = useAccountState((state) => state.isOnline);
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError, formState } = useForm({
    mode: 'onTouched',
    defaultValues: { email: '' },
  });
  useDiscardGuard(formState.isDirty);

  const handleSend = handleSubmit(async (values) => {
    const email = values.email.trim().toLowerCase();
    try {
      await inviteCoOwner(registryId, email);
      showSnackbar(t('coOwner.invite.done', { email }));
    } catch (error) {
      const message =
        error.code === 'invalid_request' ? t('common:validation.email') : getErrorMessage(error);
      setError('email', { message });
    }
  });

  return (
    <Card>
      <EmailField
        control={control}
        label={t('coOwner.invite.emailLabel')}
        hint={t('coOwner.invite.hint')}
        autoComplete="off"
        onSubmitEditing={handleSend}
      />
      <AppButton
        label={t('coOwner.invite.action')}
        isDisabled={!isOnline}
        isLoading={formState.isSubmitting}
        onPress={handleSend}
      />
    </Card>
  );
};

export default InvitationForm;
