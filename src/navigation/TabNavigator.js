import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadow, sizes, spacing, typography } from '../constants/theme';
import { useDeviceTimeZone } from '../hooks/useDeviceTimeZone';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { useSharedProduct } from '../hooks/useSharedProduct';
import ChecklistScreen from '../screens/ChecklistScreen';
import AccountNavigator from './AccountNavigator';
import RegistriesNavigator from './RegistriesNavigator';

const TAB_ICONS = {
  RegistriesTab: 'gift-outline',
  ChecklistTab: 'format-list-checks',
  AccountTab: 'account',
};

const Tab = createBottomTabNavigator();

const TabIcon = ({ routeName, focused, color }) => (
  <View style={[styles.pill, focused && styles.activePill]}>
    <Icon source={TAB_ICONS[routeName]} size={24} color={color} />
  </View>
);

const TabNavigator = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // These live here because the tabs stay mounted, with access to navigation, for as long as the user is signed in.
  useDeviceTimeZone();
  useEntitlementSync();
  usePushNotifications();
  const registryChoiceDialog = useSharedProduct();

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    title: t(`tabs.${route.name}`),
    tabBarAccessibilityLabel: t(`tabs.${route.name}`),
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarIcon: (iconProps) => <TabIcon routeName={route.name} {...iconProps} />,
    tabBarIconStyle: styles.pill,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarAllowFontScaling: false,
    tabBarStyle: [styles.tabBar, { height: sizes.tabBar + insets.bottom }],
  });

  return (
    <>
      <Tab.Navigator screenOptions={getScreenOptions} backBehavior="history">
        <Tab.Screen name="RegistriesTab" component={RegistriesNavigator} />
        <Tab.Screen name="ChecklistTab" component={ChecklistScreen} />
        <Tab.Screen name="AccountTab" component={AccountNavigator} />
      </Tab.Navigator>
      {registryChoiceDialog}
    </>
  );
};

const styles = StyleSheet.create({
  tabBar: { paddingTop: spacing.xs - 1, borderTopWidth: 0, ...shadow },
  pill: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  activePill: { backgroundColor: colors.accentTint },
  label: { ...typography.small, marginTop: 2 },
});

export default TabNavigator;
