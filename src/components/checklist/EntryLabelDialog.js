import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../api/generated/limits';
import { createTextValidator } from '../../utils/validation';
import TextDialog from '../TextDialog';

/** Adds or renames an entry. Its props go to TextDialog. */
const EntryLabelDialog = (dialogProps) => {
  const { t } = useTranslation('checklist');
  const validate = createTextValidator(t, {
    maxLength: MAX_LENGTHS.ChecklistLabel,
    requiredMessage: t('entry.required'),
  });
  return <TextDialog label={t('entry.label')} validate={validate} {...dialogProps} />;
};

export default EntryLabelDialog;
