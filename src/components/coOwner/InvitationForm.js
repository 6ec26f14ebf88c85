import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAccountActions, useAccountState } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEmailForm } from '../../hooks/useEmailForm';
import AppButton from '../AppButton';
import Card from '../Card';
import EmailField from '../EmailField';

const InvitationForm = ({ registryId }) => {
  const { t } = useTranslation('share');
  const { inviteCoOwner } = useAccountActions();
  const isOnline = useAccountState((state) => state.isOnline);
  const showSnackbar = useSnackbar();
  const { control, formState, handleSend } = useEmailForm({
    async onSend(email) {
      await inviteCoOwner(registryId, email);
      showSnackbar(t('coOwner.invite.done', { email }));
    },
  });
  useDiscardGuard(formState.isDirty);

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
