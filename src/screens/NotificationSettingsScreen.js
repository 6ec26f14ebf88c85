import ScreenLayout from '../components/ScreenLayout';

const NotificationSettingsScreen = () => <ScreenLayout />;

export default NotificationSettingsScreen;
