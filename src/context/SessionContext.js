import { createContext } from 'react';

/** Holds the result of `createSessionStore`. */
export const SessionContext = createContext(null);
