import ScreenLayout from '../components/ScreenLayout';

const UpgradeScreen = () => <ScreenLayout />;

export default UpgradeScreen;
