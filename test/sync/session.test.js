import { waitFor } from '@testing-library/react-native';
import { createOwner, generateEmail, readSignInMail } from '../support/serverApi';
import { PHOTO_PATH, setUpDevices, waitForState } from './createDevice';

const { startDevice, startWithRegistry } = setUpDevices();

const getSessionState = (device) => device.session.store.getState();
const getStoredText = (device) => [...device.records].join();

describe('sign-in', () => {
  async function requestCode() {
    const device = await startDevice();
    const email = generateEmail();
    await device.session.actions.restoreSession();
    await device.session.actions.requestCode({ email, locale: 'fr' });
    return { device, email, ...(await readSignInMail(email)) };
  }

  it('opens the account with the code', async () => {
    const { device, email, code } = await requestCode();

    await device.session.actions.verifyCode({ email, code });

    expect(device.state.user).toMatchObject({ email, locale: 'fr' });
  });

  it('opens the account with the token of the magic link', async () => {
    const { device, email, token } = await requestCode();

    await device.session.actions.verifyToken(token);

    expect(device.state.user.email).toBe(email);
  });

  it('does not take a wrong code for an expired session', async () => {
    const { device, email } = await requestCode();

    await expect(device.session.actions.verifyCode({ email, code: '1' })).rejects.toMatchObject({
      code: 'invalid_code',
    });

    expect(getSessionState(device)).toMatchObject({ status: 'signedOut', expiredEmail: null });
  });
});

describe('an expired session', () => {
  async function expireWithPendingEdit() {
    const context = await startWithRegistry();
    const { device, owner, registry, bath } = context;
    device.goOffline();
    const photoId = await device.actions.addPhoto(registry.id, PHOTO_PATH);
    device.actions.updateItem(registry.id, bath.id, { note: 'Blue', photoId });
    await owner.send('POST', '/auth/sign-out');
    device.goOnline();
    await waitForState(device.session.store, (state) => state.status === 'signedOut');
    return { ...context, renewedOwner: await createOwner({ email: owner.user.email }) };
  }

  it('names the user, also after a restart', async () => {
    const { device, owner } = await expireWithPendingEdit();
    expect(getSessionState(device).expiredEmail).toBe(owner.user.email);

    await device.restart();

    expect(getSessionState(device)).toEqual({
      status: 'signedOut',
      expiredEmail: owner.user.email,
      account: null,
    });
  });

  it('sends its queue when the same user signs in', async () => {
    const { device, registry, renewedOwner } = await expireWithPendingEdit();

    await device.signIn(renewedOwner);

    expect((await renewedOwner.getRegistry(registry)).items[0].note).toBe('Blue');
  });

  it('neither shows nor sends its data under a second account', async () => {
    const { device, cot } = await expireWithPendingEdit();
    const requestCount = device.proxy.requests.length;

    await device.signIn(await createOwner());

    expect(device.state).toMatchObject({ registries: [], pendingCount: 0, failedMutations: [] });
    expect(device.proxy.requests.slice(requestCount).filter(({ method }) => method !== 'GET')).toEqual([]);
    expect(getStoredText(device)).not.toContain(cot.id);
  });

  it('keeps its queue and photos through a second account’s sign-out', async () => {
    const { device, renewedOwner } = await expireWithPendingEdit();
    await device.signIn(await createOwner());
    await device.session.actions.signOut();

    await device.signIn(renewedOwner);

    expect(device.state).toMatchObject({ pendingCount: 0, failedMutations: [] });
    expect(device.items[0]).toMatchObject({ note: 'Blue', photoId: expect.any(String) });
  });
});

describe('sign-out', () => {
  it('clears the storage, the photo files and the token, even offline', async () => {
    const { device, registry } = await startWithRegistry();
    device.goOffline();
    const photoId = await device.actions.addPhoto(registry.id, PHOTO_PATH);

    await device.session.actions.signOut();

    expect(getSessionState(device)).toEqual({ status: 'signedOut', expiredEmail: null, account: null });
    expect(device.records.size).toBe(0);
    expect(await device.services.tokenStore.getToken()).toBeNull();
    expect(await device.services.fileStore.readBytes(`${photoId}.jpg`)).toBeUndefined();
  });

  it('revokes the session', async () => {
    const { device, owner } = await startWithRegistry();

    await device.session.actions.signOut();

    await expect(owner.send('GET', '/account')).rejects.toMatchObject({ status: 401 });
  });

  describe('made offline', () => {
    async function signOutOffline() {
      const { device, owner } = await startWithRegistry();
      device.goOffline();
      await device.session.actions.signOut();
      return { device, owner };
    }

    async function expectRevocation({ device, owner }) {
      await waitFor(async () => expect(await device.services.signedOutTokenStore.getToken()).toBeNull());
      await expect(owner.send('GET', '/account')).rejects.toMatchObject({ status: 401 });
    }

    it('revokes the session once the server is reachable', async () => {
      const { device, owner } = await signOutOffline();

      device.goOnline();

      await expectRevocation({ device, owner });
    });

    it('revokes the session after a restart', async () => {
      const { device, owner } = await signOutOffline();

      await device.restart(() => device.goOnline());

      await expectRevocation({ device, owner });
    });

    it('leaves the same user’s next session open', async () => {
      const { device, owner } = await signOutOffline();
      const renewedOwner = await createOwner({ email: owner.user.email });
      device.goOnline();

      await device.signIn(renewedOwner);

      await expectRevocation({ device, owner });
      expect(await renewedOwner.send('GET', '/account')).toMatchObject({ id: owner.user.id });
    });
  });

  it('keeps a late response away from the next account and from storage', async () => {
    const { device, registry, bath } = await startWithRegistry();
    const heldResponse = device.proxy.holdResponse('PATCH', `/items/${bath.id}`);
    device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
    const flush = device.actions.flushQueue();
    const deliverResponse = await heldResponse;
    await device.session.actions.signOut();
    await device.signIn(await createOwner());

    deliverResponse();
    await flush;

    expect(device.state.registries).toEqual([]);
    expect(getStoredText(device)).not.toContain(registry.id);
  });

  it('does not expire the next account on a late 401', async () => {
    const { device, owner, registry } = await startWithRegistry();
    await owner.send('POST', '/auth/sign-out');
    const heldResponse = device.proxy.holdResponse('GET', `/registries/${registry.id}`);
    const refresh = device.actions.refreshRegistry(registry.id);
    const deliverResponse = await heldResponse;
    await device.session.actions.signOut();
    await device.signIn(await createOwner());

    deliverResponse();
    await refresh;
    await device.restart();

    expect(getSessionState(device).status).toBe('signedIn');
  });
});

describe('account deletion', () => {
  it('signs out and clears the storage', async () => {
    const { device } = await startWithRegistry();

    await device.session.actions.deleteAccount();

    expect(getSessionState(device)).toEqual({ status: 'signedOut', expiredEmail: null, account: null });
    expect(device.records.size).toBe(0);
  });

  it('changes nothing while offline', async () => {
    const { device } = await startWithRegistry();
    device.goOffline();

    await expect(device.session.actions.deleteAccount()).rejects.toMatchObject({ code: 'network_error' });

    expect(device.items).toHaveLength(2);
  });
});
