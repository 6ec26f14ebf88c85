import ScreenLayout from '../components/ScreenLayout';

const GiftsScreen = () => <ScreenLayout />;

export default GiftsScreen;
