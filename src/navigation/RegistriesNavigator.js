import { createStackNavigator } from '@react-navigation/stack';
import GiftsScreen from '../screens/GiftsScreen';
import ItemDetailScreen from '../screens/ItemDetailScreen';
import RegistriesScreen from '../screens/RegistriesScreen';
import RegistryDetailScreen from '../screens/RegistryDetailScreen';
import ShareScreen from '../screens/ShareScreen';
import StatsScreen from '../screens/StatsScreen';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

const RegistriesNavigator = () => {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Registries" component={RegistriesScreen} />
      <Stack.Screen name="RegistryDetail" component={RegistryDetailScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
      <Stack.Screen name="Gifts" component={GiftsScreen} />
      <Stack.Screen name="Stats" component={StatsScreen} />
    </Stack.Navigator>
  );
};

export default RegistriesNavigator;
