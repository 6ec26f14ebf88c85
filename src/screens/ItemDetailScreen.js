import ScreenLayout from '../components/ScreenLayout';

const ItemDetailScreen = () => <ScreenLayout />;

export default ItemDetailScreen;
