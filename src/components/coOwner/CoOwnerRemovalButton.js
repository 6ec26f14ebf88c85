import { useTranslation } from 'react-i18next';
import { useConfirmedOnlineAction } from '../../hooks/useConfirmedOnlineAction';
import AppButton from '../AppButton';

/** @param {{ kind: 'revoke' | 'remove' | 'leave', title: string, otherName: string, action: Function }} props */
const CoOwnerRemovalButton = ({ kind, title, otherName, action }) => {
  const { t } = useTranslation('share', { keyPrefix: `coOwner.${kind}` });
  const values = { title, name: otherName };
  const { run, isRunning, isOnline } = useConfirmedOnlineAction({
    question: { title: t('title', values), message: t('message', values), confirmLabel: t('confirm') },
    action,
    successMessage: t('done', values),
  });

  return (
    <AppButton
      variant="destructiveText"
      label={t('action')}
      isDisabled={!isOnline}
      isLoading={isRunning}
      onPress={run}
    />
  );
};

export default CoOwnerRemovalButton;
