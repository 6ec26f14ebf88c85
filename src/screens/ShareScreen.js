import ScreenLayout from '../components/ScreenLayout';

const ShareScreen = () => <ScreenLayout />;

export default ShareScreen;
