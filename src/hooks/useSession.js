import { use } from 'react';
import { useStore } from 'zustand';
import { SessionContext } from '../context/SessionContext';

export const useSessionState = (selector) => useStore(use(SessionContext).store, selector);

export const useSessionActions = () => use(SessionContext).actions;
