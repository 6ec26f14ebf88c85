import ScreenLayout from '../components/ScreenLayout';

const CoOwnerScreen = () => <ScreenLayout />;

export default CoOwnerScreen;
