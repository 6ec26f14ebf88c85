import ScreenLayout from '../components/ScreenLayout';

const BirthAnnouncementScreen = () => <ScreenLayout />;

export default BirthAnnouncementScreen;
