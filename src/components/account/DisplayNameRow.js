import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../api/generated/limits';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAccountActions } from '../../hooks/useAccount';
import { createTextValidator } from '../../utils/validation';
import SettingsRow from '../SettingsRow';
import TextDialog from '../TextDialog';

const DisplayNameRow = ({ displayName }) => {
  const { t } = useTranslation('account');
  const { updateAccount } = useAccountActions();
  const showSnackbar = useSnackbar();
  const [isEditing, setIsEditing] = useState(false);

  const handleSubmit = (text) => {
    updateAccount({ displayName: text });
    showSnackbar(text ? t('name.saved') : t('name.removed'));
  };

  return (
    <>
      <SettingsRow
        icon="account"
        title={t('name.title')}
        value={displayName ?? t('name.add')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextDialog
          title={t('name.title')}
          label={t('name.label')}
          hint={t('name.hint')}
          initialText={displayName ?? ''}
          autoCapitalize="words"
          autoComplete="given-name"
          validate={createTextValidator(t, { maxLength: MAX_LENGTHS.OptionalName })}
          submitLabel={t('common:save')}
          onSubmit={handleSubmit}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

export default DisplayNameRow;
