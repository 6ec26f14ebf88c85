import { createStore } from 'zustand/vanilla';

/** What the fakes do next. The dev menu and the tests change it with `setState`. */
export const createDevSettings = (overrides) =>
  createStore(() => ({
    isForcedOffline: false,
    /** @type {'succeed' | 'fail' | 'cancel' | 'notOnSale'} */
    purchaseOutcome: 'succeed',
    /** @type {'undetermined' | 'granted' | 'denied'} */
    pushPermission: 'undetermined',
    ...overrides,
  }));
