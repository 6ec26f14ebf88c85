import { useState } from 'react';
import { useStore } from 'zustand';
import { findById, findItem } from '../store/snapshot';
import { useSessionState } from './useSession';

/** Keeps returning the closed account after sign-out, while the signed-in screens are still mounted. */
function useAccount() {
  const account = useSessionState((state) => state.account);
  const [lastAccount, setLastAccount] = useState(account);
  if (account && account !== lastAccount) setLastAccount(account);
  return account ?? lastAccount;
}

/** `selector` must return a stored value or a primitive, since a new object on each call renders without end. */
export const useAccountState = (selector) => useStore(useAccount().store, selector);

export const useAccountActions = () => useAccount().actions;

export const useApi = () => useAccount().api;

export const useRegistry = (registryId) => useAccountState((state) => findById(state.registries, registryId));

export const useItem = (registryId, itemId) =>
  useAccountState((state) => findItem(state, registryId, itemId));
