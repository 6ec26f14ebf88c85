import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { press, renderApp, typeText } from '../../test/support/renderApp';
import { generateEmail, readSignInMail, sendAnonymously } from '../../test/support/serverApi';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

const findTabs = () => screen.findByLabelText('Checklist');

async function requestCode() {
  const email = generateEmail();
  await renderApp();
  await typeText('Your e-mail', ` ${email.toUpperCase()} `);
  await press('Send me a code');
  await screen.findByText('Check your e-mail');
  return email;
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

  it('signs in as soon as the code is pasted, with a space', async () => {
    const { code } = await readSignInMail(await requestCode());

    await typeText('Your code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await findTabs()).toBeOnTheScreen();
  });

  it('accepts a resent code after a wrong one', async () => {
    const email = await requestCode();
    const { code } = await readSignInMail(email);
    await typeText('Your code', code === '000000' ? '000001' : '000000');
    await screen.findByText('This code is wrong or has expired.');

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
