import { createStackNavigator } from '@react-navigation/stack';
import CodeScreen from '../screens/CodeScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

const SignInNavigator = () => {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
};

export default SignInNavigator;
