import { identity } from 'es-toolkit';
import { getUpdateBody } from './requestBodies';

export const ACCOUNT_MUTATIONS = {
  updateAccount: {
    operation: 'update',
    apply: (snapshot, { fields }) => ({ ...snapshot, user: { ...snapshot.user, ...fields } }),
    send: (api, mutation) => api.account.updateAccount(getUpdateBody(mutation)),
    merge: (snapshot, user) => ({ ...snapshot, user }),
    remove: identity,
  },
};
