import ScreenLayout from '../components/ScreenLayout';

const RegistriesScreen = () => <ScreenLayout />;

export default RegistriesScreen;
