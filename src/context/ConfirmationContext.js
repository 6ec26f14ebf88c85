import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '../components/AppButton';
import AppDialog from '../components/AppDialog';
import { useDialogRequest } from '../hooks/useDialogRequest';

const ConfirmationContext = createContext(null);

/**
 * @returns {(question: {
 *   title: string, message?: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean,
 * }) => Promise<boolean>}
 */
export const useConfirmation = () => use(ConfirmationContext);

export const ConfirmationProvider = ({ children }) => {
  const { t } = useTranslation();
  const { options: question, openDialog, closeDialog } = useDialogRequest();

  return (
    <ConfirmationContext value={openDialog}>
      {children}
      {question && (
        <AppDialog title={question.title} message={question.message} onDismiss={() => closeDialog(false)}>
          <AppButton
            variant={question.isDestructive ? 'destructive' : 'primary'}
            label={question.confirmLabel}
            onPress={() => closeDialog(true)}
          />
          <AppButton
            variant="text"
            label={question.cancelLabel ?? t('cancel')}
            onPress={() => closeDialog(false)}
          />
        </AppDialog>
      )}
    </ConfirmationContext>
  );
};
