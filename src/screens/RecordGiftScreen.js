import ScreenLayout from '../components/ScreenLayout';

const RecordGiftScreen = () => <ScreenLayout />;

export default RecordGiftScreen;
