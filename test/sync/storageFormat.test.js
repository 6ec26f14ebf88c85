import { setUpDevices } from './createDevice';
// Records as installed apps hold them. Never edit this file: a new format needs a migration and a fixture of its own.
import RECORDS_V1 from './storageFormatV1.json';

const { startDevice } = setUpDevices();

it('opens the records of storage format 1 whole, with a pending mutation of each type', async () => {
  const records = new Map(Object.entries(RECORDS_V1).map(([key, record]) => [key, JSON.stringify(record)]));
  const device = await startDevice({ records });
  await device.services.tokenStore.setToken('stored-token');
  device.goOffline();

  await device.session.actions.restoreSession();

  expect(device.state).toMatchObject({
    hasLoaded: true,
    pendingCount: 14,
    user: { email: 'parent@example.com', displayName: 'Parent' },
    registries: [
      {
        title: 'Baby Martin',
        welcome: 'Thank you',
        items: [
          { name: 'Pram', price: 19900, photo: { cardUrl: expect.stringMatching(/\.jpg$/) } },
          { name: 'Bath', note: 'Blue', claims: [{ giverName: 'Mamie', isThanked: true }] },
          { name: 'Cot', status: 'given', claims: [{ giverName: 'Papi' }] },
        ],
      },
    ],
    checklist: [{ templateKey: 'cot', done: true }, { label: 'Nail file' }],
    failedMutations: [
      {
        subjectName: 'Twins',
        error: { code: 'registry_limit_reached' },
        dependants: [{ type: 'createItem' }],
      },
    ],
  });
});
