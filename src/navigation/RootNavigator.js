import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { navigationTheme } from '../constants/theme';
import { useMagicLink } from '../hooks/useMagicLink';
import { useSessionState } from '../hooks/useSession';
import SignedInNavigator from './SignedInNavigator';
import SignInNavigator from './SignInNavigator';

const RootNavigator = () => {
  const status = useSessionState((state) => state.status);
  const userId = useSessionState((state) => state.account?.store.getState().user.id);
  useMagicLink();
  if (status === 'restoring') return null;

  // The key discards every screen of the previous user.
  return (
    <NavigationContainer key={userId} theme={navigationTheme} onReady={SplashScreen.hide}>
      {status === 'signedIn' ? <SignedInNavigator /> : <SignInNavigator />}
    </NavigationContainer>
  );
};

export default RootNavigator;
