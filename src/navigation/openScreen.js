// Screens inside a tab's stack are reachable by name only from that stack. These reach them from anywhere.

function openTabScreen(navigation, tab, name, params) {
  // `initial: false` keeps the tab's first screen underneath, and `pop` returns to a screen that is already open.
  navigation.navigate(
    'Tabs',
    { screen: tab, params: { screen: name, params, initial: false, pop: true } },
    { pop: true },
  );
}

export const openRegistryScreen = (navigation, name, params) =>
  openTabScreen(navigation, 'RegistriesTab', name, params);

export const openChecklist = (navigation, params) =>
  navigation.navigate('Tabs', { screen: 'ChecklistTab', params }, { pop: true });
