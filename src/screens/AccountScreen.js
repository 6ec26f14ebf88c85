import ScreenLayout from '../components/ScreenLayout';

const AccountScreen = () => <ScreenLayout />;

export default AccountScreen;
