import { screen } from '@testing-library/react-native';
import { openTab } from '../../test/support/openTab';
import { press, renderApp } from '../../test/support/renderApp';
import { createOwner } from '../../test/support/serverApi';
import { createBilling } from '../services/billing';

async function openUpgrade({ isPremium, ...options } = {}) {
  const owner = await createOwner({ isPremium });
  const app = await renderApp({ owner, ...options });
  await openTab('Account');
  await press(/^Nidelle Plus/);
  return { owner, ...app };
}

const getPremiumDayCount = async (owner) =>
  (Date.parse((await owner.send('GET', '/account')).premiumUntil) - Date.now()) / (24 * 60 * 60 * 1000);

describe('purchasing', () => {
  it('shows the yearly saving', async () => {
    await openUpgrade();

    expect(await screen.findByText('Save 44%')).toBeOnTheScreen();
  });

  it('subscribes to the selected offer', async () => {
    const { owner } = await openUpgrade();

    await press(/Monthly/, 'radio');
    await press('Continue');
    await screen.findByText('Welcome to Nidelle Plus!');

    expect(Math.abs((await getPremiumDayCount(owner)) - 30)).toBeLessThan(3);
  });

  it('continues to the new registry that the limit had blocked', async () => {
    const owner = await createOwner();
    await owner.createRegistry();
    await renderApp({ owner });
    await press('New registry');

    await press('Continue');

    expect(await screen.findByRole('heading', { name: 'New registry' })).toBeOnTheScreen();
  });

  it.each([
    ['fail', /The purchase didn’t go through/],
    ['cancel', /Purchase cancelled/],
  ])('explains the outcome "%s"', async (purchaseOutcome, expectedText) => {
    await openUpgrade({ settings: { purchaseOutcome } });

    await press('Continue');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('confirms a purchase on reconnection when the connection dropped during payment', async () => {
    const { owner, services, setOffline } = await openUpgrade();
    const { purchase } = services.billing;
    services.billing.purchase = (offerId) => purchase(offerId).finally(() => setOffline(true));
    await press('Continue');
    await screen.findByText(/We couldn’t confirm your purchase yet/);

    await setOffline(false);

    expect(await screen.findByText(/You have Nidelle Plus until/)).toBeOnTheScreen();
    expect(await getPremiumDayCount(owner)).toBeGreaterThan(360);
  });

  it('is disabled offline', async () => {
    const { setOffline } = await openUpgrade();

    await setOffline(true);

    expect(await screen.findByRole('button', { name: 'Continue', disabled: true })).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('says when there is nothing to restore', async () => {
    await openUpgrade();

    await press('Restore purchases');

    expect(await screen.findByText('We found no active subscription to restore.')).toBeOnTheScreen();
  });

  it('refuses a purchase that serves another account', async () => {
    const { services } = await openUpgrade();
    const otherOwner = await createOwner();
    await otherOwner.send('POST', '/billing/receipts', {
      receipt: await services.billing.purchase('yearly'),
    });

    await press('Restore purchases');

    expect(await screen.findByText('This purchase belongs to another Nidelle account.')).toBeOnTheScreen();
  });
});

describe('with the production Billing', () => {
  it('says that nothing is on sale, and leads back', async () => {
    await openUpgrade({ services: { billing: createBilling() } });
    await screen.findByText('Subscriptions are not on sale yet');

    await press('Continue for free');

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });

  it('leads a user at the limit to the registry that they can archive', async () => {
    const owner = await createOwner();
    await owner.createRegistry();
    await renderApp({ owner, services: { billing: createBilling() } });
    await press('New registry');
    await screen.findByText(/you can archive “Baby Martin”/);

    await press('Open my registry');

    expect(await screen.findByText('Paste a product link to add your first item')).toBeOnTheScreen();
  });
});

it('tells a subscriber when the subscription ends', async () => {
  await openUpgrade({ isPremium: true });

  expect(await screen.findByText(/You have Nidelle Plus until .* (2099|2100)/)).toBeOnTheScreen();
});
