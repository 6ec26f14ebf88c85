import { useTranslation } from 'react-i18next';
import EmptyView from '../components/EmptyView';
import NotificationToggles from '../components/paid/NotificationToggles';
import UpgradePrompt from '../components/paid/UpgradePrompt';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import ScrollContent from '../components/ScrollContent';
import { useAccountState } from '../hooks/useAccount';

const NotificationSettingsContent = () => {
  const { t } = useTranslation('paid');
  const user = useAccountState((state) => state.user);

  // First, so that nobody is asked to pay for something that this server cannot send.
  if (!user.isPushAvailable) {
    return (
      <ScrollContent>
        <EmptyView
          illustration="bell"
          title={t('notifications.unavailableTitle')}
          message={t('notifications.unavailableMessage')}
        />
      </ScrollContent>
    );
  }
  if (!user.isPremium) {
    return (
      <UpgradePrompt
        illustration="bell"
        title={t('notifications.promptTitle')}
        message={t('notifications.promptMessage')}
      />
    );
  }
  return <NotificationToggles user={user} />;
};

const NotificationSettingsScreen = () => {
  const { t } = useTranslation('paid');
  return (
    <ScreenLayout header={<ScreenHeader title={t('notifications.title')} />}>
      <NotificationSettingsContent />
    </ScreenLayout>
  );
};

export default NotificationSettingsScreen;
