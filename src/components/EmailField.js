import { useTranslation } from 'react-i18next';
import { createEmailValidator } from '../utils/validation';
import FormField from './FormField';

const EmailField = (fieldProps) => {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      validate={createEmailValidator(t)}
      {...fieldProps}
    />
  );
};

export default EmailField;
