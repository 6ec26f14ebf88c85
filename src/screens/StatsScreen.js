import ScreenLayout from '../components/ScreenLayout';

const StatsScreen = () => <ScreenLayout />;

export default StatsScreen;
