import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage';
import EmptyView from './EmptyView';
import ScrollContent from './ScrollContent';

/** Fills a screen whose data could not be loaded, with the cause and a retry. */
const ErrorView = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isRetrying, setIsRetrying] = useState(false);

  const handleRetry = async () => {
    setIsRetrying(true);
    await onRetry();
    setIsRetrying(false);
  };

  return (
    <ScrollContent>
      <EmptyView
        illustration="cloud"
        title={error.code === 'network_error' ? t('loadError.offlineTitle') : t('loadError.title')}
        message={getErrorMessage(error)}
        action={{ label: t('retry'), icon: 'refresh', isLoading: isRetrying, onPress: handleRetry }}
      />
    </ScrollContent>
  );
};

export default ErrorView;
