import { createContext, use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import AppButton from '../components/AppButton';
import AppDialog from '../components/AppDialog';

const ConfirmationContext = createContext(null);

/**
 * @returns {(question: {
 *   title: string, message?: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean,
 * }) => Promise<boolean>}
 */
export const useConfirmation = () => use(ConfirmationContext);

export const ConfirmationProvider = ({ children }) => {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);

  const requestConfirmation = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestion({ ...options, resolve }));
  }, []);

  const handleAnswer = (isConfirmed) => {
    setQuestion(null);
    question.resolve(isConfirmed);
  };

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {question && (
        <AppDialog title={question.title} message={question.message} onDismiss={() => handleAnswer(false)}>
          <AppButton
            variant={question.isDestructive ? 'destructive' : 'primary'}
            label={question.confirmLabel}
            onPress={() => handleAnswer(true)}
          />
          <AppButton
            variant="text"
            label={question.cancelLabel ?? t('cancel')}
            onPress={() => handleAnswer(false)}
          />
        </AppDialog>
      )}
    </ConfirmationContext>
  );
};
