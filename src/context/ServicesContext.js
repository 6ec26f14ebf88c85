import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** The phone's capabilities, as the entry point handed them to App. */
export const useServices = () => use(ServicesContext);
