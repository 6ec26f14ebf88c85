import ScreenLayout from '../components/ScreenLayout';

const RegistryEditorScreen = () => <ScreenLayout />;

export default RegistryEditorScreen;
