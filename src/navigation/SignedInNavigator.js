import { createStackNavigator } from '@react-navigation/stack';
import { useAccountLanguage } from '../hooks/useAccountLanguage';
import BirthAnnouncementScreen from '../screens/BirthAnnouncementScreen';
import CoOwnerScreen from '../screens/CoOwnerScreen';
import DeleteAccountScreen from '../screens/DeleteAccountScreen';
import ItemEditorScreen from '../screens/ItemEditorScreen';
import RecordGiftScreen from '../screens/RecordGiftScreen';
import RegistryEditorScreen from '../screens/RegistryEditorScreen';
import SyncIssuesScreen from '../screens/SyncIssuesScreen';
import UpgradeScreen from '../screens/UpgradeScreen';
import TabNavigator from './TabNavigator';
import { useModalOptions, useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

/** The tabs, and the full-screen forms that slide up over them. */
const SignedInNavigator = () => {
  const screenOptions = useStackOptions();
  const modalOptions = useModalOptions();
  useAccountLanguage();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group screenOptions={modalOptions}>
        <Stack.Screen name="RegistryEditor" component={RegistryEditorScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="CoOwner" component={CoOwnerScreen} />
        <Stack.Screen name="BirthAnnouncement" component={BirthAnnouncementScreen} />
        <Stack.Screen name="RecordGift" component={RecordGiftScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        <Stack.Screen name="SyncIssues" component={SyncIssuesScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};

export default SignedInNavigator;
