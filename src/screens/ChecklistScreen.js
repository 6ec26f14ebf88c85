import ScreenLayout from '../components/ScreenLayout';

const ChecklistScreen = () => <ScreenLayout />;

export default ChecklistScreen;
