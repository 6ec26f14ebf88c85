import ScreenLayout from '../components/ScreenLayout';

const RegistryDetailScreen = () => <ScreenLayout />;

export default RegistryDetailScreen;
