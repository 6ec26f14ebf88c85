import { useNavigation } from '@react-navigation/native';
import { delay } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { openRegistryScreen } from '../navigation/openScreen';
import { useAccountActions, useAccountState } from './useAccount';
import { usePushRegistration } from './usePushRegistration';

// A tap waits for the refresh, so that its screen opens up to date, but not on a slow connection.
const REFRESH_TIMEOUT_MS = 1500;

function openPushTarget(navigation, { type, registryId, itemId }) {
  if (type === 'dailySummary') return openRegistryScreen(navigation, 'Stats', { registryId });
  // While the surprise is kept, the push names no item.
  if (!itemId) return openRegistryScreen(navigation, 'RegistryDetail', { registryId });
  return openRegistryScreen(navigation, 'ItemDetail', { registryId, itemId });
}

/** Keeps the phone registered, refreshes the registry that a push is about, and opens it on a tap. */
export function usePushNotifications() {
  const { push } = useServices();
  const navigation = useNavigation();
  const { refreshRegistry } = useAccountActions();
  const isPremium = useAccountState((state) => state.user.isPremium);
  const [wasPremiumAtStart] = useState(isPremium);
  // The prompt follows an upgrade, when its purpose is plain. Otherwise the settings screen asks.
  usePushRegistration({ shouldPrompt: !wasPremiumAtStart });

  useEffect(
    () =>
      push.onReceive(async ({ data, isTapped }) => {
        if (!data?.registryId) return;
        await Promise.race([refreshRegistry(data.registryId), delay(REFRESH_TIMEOUT_MS)]);
        if (isTapped) openPushTarget(navigation, data);
      }),
    [navigation, push, refreshRegistry],
  );
}
