import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import EmptyView from './EmptyView';
import GradientBackground from './GradientBackground';
import ScrollContent from './ScrollContent';

const CrashView = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  return (
    <GradientBackground>
      <ScrollContent>
        <EmptyView
          illustration="cloud"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.action'), onPress: () => resetErrorBoundary() }}
        />
      </ScrollContent>
    </GradientBackground>
  );
};

/** Reports a render error, and remounts the screens on request. The stores live outside it and keep their state. */
const ErrorBoundary = ({ children }) => {
  const { crashReporter } = useServices();

  const handleError = (error) => {
    crashReporter.reportError(error);
    SplashScreen.hide();
  };

  return (
    <ReactErrorBoundary FallbackComponent={CrashView} onError={handleError}>
      {children}
    </ReactErrorBoundary>
  );
};

export default ErrorBoundary;
