import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { press, renderApp, typeText } from '../../test/support/renderApp';
import { createOwner, generateEmail, readSignInMail, sendAnonymously } from '../../test/support/serverApi';
import { ApiError } from '../api/ApiError';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

// Called before each request for a code. If it throws, the request is not sent.
const mockOnCodeRequest = jest.fn();
jest.mock('../api/authApi', () => ({
  createAuthApi(client) {
    const authApi = jest.requireActual('../api/authApi').createAuthApi(client);
    return {
      ...authApi,
      async requestSignIn(body) {
        await mockOnCodeRequest();
        return authApi.requestSignIn(body);
      },
    };
  },
}));

beforeEach(() => mockOnCodeRequest.mockReset());

const findTabs = () => screen.findByLabelText('Checklist');

async function requestCode() {
  const email = generateEmail();
  await renderApp();
  await typeText('Your e-mail', ` ${email.toUpperCase()} `);
  await press('Send me a code');
  await screen.findByText('Check your e-mail');
  return email;
}

async function submitWrongCode(code) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  await typeText('Your code', wrongCode);
  await screen.findByText('This code is wrong or has expired.');
  return wrongCode;
}

async function requestMagicLink() {
  const email = generateEmail();
  await sendAnonymously('POST', '/auth/request', { email });
  return `nidelle://sign-in?token=${(await readSignInMail(email)).token}`;
}

describe('signing in with a code', () => {
  it('explains an invalid address', async () => {
    await renderApp();

    await typeText('Your e-mail', 'parent@example');
    await press('Send me a code');

    expect(await screen.findByText('Enter an address such as you@example.com.')).toBeOnTheScreen();
  });

  it('keeps the address when the server is unreachable', async () => {
    await renderApp({ settings: { isForcedOffline: true } });

    await typeText('Your e-mail', 'parent@example.com');
    await press('Send me a code');

    expect(await screen.findByText(/We can’t reach Nidelle/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your e-mail')).toHaveDisplayValue('parent@example.com');
  });

  it('explains an outage of the mail server, then sends the code on a retry', async () => {
    mockOnCodeRequest.mockRejectedValueOnce(
      new ApiError('SMTP is down', { code: 'mail_unavailable', status: 503 }),
    );
    await renderApp();
    await typeText('Your e-mail', generateEmail());

    await press('Send me a code');
    await screen.findByText(/We couldn’t send the e-mail/);
    await press('Send me a code');

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  });

  it('ignores the return key while the code is being requested', async () => {
    mockOnCodeRequest.mockReturnValue(new Promise(() => {}));
    await renderApp();
    await typeText('Your e-mail', generateEmail());
    await press('Send me a code');
    await screen.findByRole('button', { name: 'Send me a code', busy: true });

    await fireEvent(screen.getByLabelText('Your e-mail'), 'submitEditing');

    expect(mockOnCodeRequest).toHaveBeenCalledTimes(1);
  });

  it('asks to sign in again, with the address filled in, when the session has expired', async () => {
    const owner = await createOwner();
    await owner.send('POST', '/auth/sign-out');

    await renderApp({ owner });

    expect(await screen.findByText(/Please sign in again. Your unsaved changes/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your e-mail')).toHaveDisplayValue(owner.user.email);
  });

  it('signs in as soon as the code is pasted, with a space', async () => {
    const { code } = await readSignInMail(await requestCode());

    await typeText('Your code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await findTabs()).toBeOnTheScreen();
  });

  it('accepts the right code pasted after a wrong one', async () => {
    const { code } = await readSignInMail(await requestCode());
    const wrongCode = await submitWrongCode(code);

    await typeText('Your code', wrongCode + code);

    expect(await findTabs()).toBeOnTheScreen();
  });

  it('accepts a resent code after a wrong one', async () => {
    const email = await requestCode();
    await submitWrongCode((await readSignInMail(email)).code);

    await press('Resend the code');
    await screen.findByText('We sent you a new code.');
    await typeText('Your code', (await readSignInMail(email)).code);

    expect(await findTabs()).toBeOnTheScreen();
  });
});

describe('signing in with the magic link', () => {
  it('works on a cold start', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(await requestMagicLink());

    await renderApp();

    expect(await findTabs()).toBeOnTheScreen();
  });

  it('works on a warm start', async () => {
    const url = await requestMagicLink();
    await renderApp();
    await screen.findByLabelText('Your e-mail');
    const [, handleUrl] = Linking.addEventListener.mock.lastCall;

    await act(() => handleUrl({ url }));

    expect(await findTabs()).toBeOnTheScreen();
  });

  it('explains an expired link', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('nidelle://sign-in?token=unknown');

    await renderApp();

    expect(await screen.findByText(/This link has expired/)).toBeOnTheScreen();
  });
});
