import { useContext } from 'react';
import { useStore } from 'zustand';
import { SessionContext } from '../context/SessionContext';

export const useSessionState = (selector) => useStore(useContext(SessionContext).store, selector);

export const useSessionActions = () => useContext(SessionContext).actions;
