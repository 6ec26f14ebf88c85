import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useSingleSubmit } from '../hooks/useSingleSubmit';
import AppButton from './AppButton';
import AppDialog from './AppDialog';
import FormField from './FormField';

/**
 * Edits one line of text, and asks before a dismissal discards it. `onSubmit` receives the trimmed text, unless
 * it is unchanged. Other props go to FormField.
 */
const TextDialog = ({ title, initialText = '', submitLabel, onSubmit, onClose, ...fieldProps }) => {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const form = useForm({ mode: 'onTouched', defaultValues: { text: initialText } });
  const hasChanges = () => form.getValues('text').trim() !== initialText;

  const handleSave = useSingleSubmit(form, ({ text }) => {
    if (hasChanges()) onSubmit(text.trim());
    onClose();
  });
  const handleDismiss = async () => {
    if (!hasChanges() || (await confirmDiscard())) onClose();
  };

  return (
    <AppDialog title={title} onDismiss={handleDismiss}>
      <FormField
        control={form.control}
        name="text"
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={handleSave}
        style={styles.field}
        {...fieldProps}
      />
      <AppButton label={submitLabel} onPress={handleSave} />
      <AppButton variant="text" label={t('cancel')} onPress={handleDismiss} />
    </AppDialog>
  );
};

const styles = StyleSheet.create({
  field: { marginBottom: spacing.sm },
});

export default TextDialog;
