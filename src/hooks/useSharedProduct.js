import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { usePendingShare } from '../context/PendingShareContext';
import { isActiveRegistry } from '../utils/registries';
import { useAccountState } from './useAccount';
import { useRegistryChoice } from './useRegistryChoice';

const getTopRoute = (state) => state.routes[state.index];

/** Opens ItemEditor on a product shared from another app. Returns the registry choice dialog, to be rendered. */
export function useSharedProduct() {
  const navigation = useNavigation();
  const { pendingShare, clearPendingShare } = usePendingShare();
  const { chooseRegistry, registryChoiceDialog } = useRegistryChoice();
  const hasLoaded = useAccountState((state) => state.hasLoaded);
  const hasActiveRegistry = useAccountState((state) => state.registries.some(isActiveRegistry));
  // RegistryEditor navigates when it saves, which would close an ItemEditor pushed over it.
  const isEditingRegistry = useNavigationState((state) => getTopRoute(state).name === 'RegistryEditor');
  const promptedShare = useRef(null);

  const openEditor = useEffectEvent(async ({ text }) => {
    clearPendingShare();
    const isAlreadyOpen = getTopRoute(navigation.getState()).params?.sharedText === text;
    if (isAlreadyOpen) return;
    const registryId = await chooseRegistry();
    // A push keeps the input of an editor that is already open.
    if (registryId) navigation.dispatch(StackActions.push('ItemEditor', { registryId, sharedText: text }));
  });

  // The share stays pending until a registry exists.
  const offerRegistryCreation = useEffectEvent((share) => {
    if (promptedShare.current === share) return;
    promptedShare.current = share;
    chooseRegistry();
  });

  useEffect(() => {
    if (!pendingShare || !hasLoaded || isEditingRegistry) return;
    if (hasActiveRegistry) openEditor(pendingShare);
    else offerRegistryCreation(pendingShare);
  }, [pendingShare, hasLoaded, hasActiveRegistry, isEditingRegistry]);

  return registryChoiceDialog;
}
