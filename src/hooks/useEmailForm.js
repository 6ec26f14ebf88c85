import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from './useErrorMessage';

/**
 * The form of one EmailField. `handleSend` calls `onSend` with the normalised address, and shows its rejection
 * under the field.
 *
 * @param {{ defaultEmail?: string | null, onSend: (email: string) => Promise<void> }} options
 */
export function useEmailForm({ defaultEmail, onSend }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError, formState } = useForm({
    mode: 'onTouched',
    defaultValues: { email: defaultEmail ?? '' },
  });

  const submitForm = handleSubmit(async ({ email }) => {
    try {
      await onSend(email.trim().toLowerCase());
    } catch (error) {
      const message = error.code === 'invalid_request' ? t('validation.email') : getErrorMessage(error);
      setError('email', { message });
    }
  });

  // The keyboard's return key stays active during the request.
  const handleSend = () => {
    if (!formState.isSubmitting) submitForm();
  };

  return { control, formState, handleSend };
}
