import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import { FONT_ASSETS } from './src/constants/fontAssets';
import { paperTheme } from './src/constants/theme';
import { ConfirmationProvider } from './src/context/ConfirmationContext';
import LanguageProvider from './src/context/LanguageProvider';
import { PendingShareProvider } from './src/context/PendingShareContext';
import { ServicesContext } from './src/context/ServicesContext';
import SessionProvider from './src/context/SessionProvider';
import { SnackbarProvider } from './src/context/SnackbarContext';
import RootNavigator from './src/navigation/RootNavigator';

// RootNavigator hides it once the first screen is ready.
SplashScreen.preventAutoHideAsync();

/** `services` holds the phone's capabilities. `children` render inside the providers, above the screens. */
const App = ({ apiUrl, services, children }) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <SessionProvider apiUrl={apiUrl}>
          <LanguageProvider>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PaperProvider theme={paperTheme}>
                  <StatusBar style="dark" />
                  <ErrorBoundary>
                    <SnackbarProvider>
                      <ConfirmationProvider>
                        <PendingShareProvider>
                          <RootNavigator />
                        </PendingShareProvider>
                        {children}
                      </ConfirmationProvider>
                    </SnackbarProvider>
                  </ErrorBoundary>
                </PaperProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </LanguageProvider>
        </SessionProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
