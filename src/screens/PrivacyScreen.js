import ScreenLayout from '../components/ScreenLayout';

const PrivacyScreen = () => <ScreenLayout />;

export default PrivacyScreen;
