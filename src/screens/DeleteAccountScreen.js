import ScreenLayout from '../components/ScreenLayout';

const DeleteAccountScreen = () => <ScreenLayout />;

export default DeleteAccountScreen;
