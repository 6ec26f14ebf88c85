import ScreenLayout from '../components/ScreenLayout';

const ItemEditorScreen = () => <ScreenLayout />;

export default ItemEditorScreen;
