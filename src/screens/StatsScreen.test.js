import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp } from '../../test/support/renderApp';
import { createClaim, createOwner, sendAnonymously } from '../../test/support/serverApi';

async function openRegistry({ isPremium = true, hideClaims = false } = {}) {
  const owner = await createOwner({ isPremium });
  const registry = await owner.createRegistry();
  await createClaim(registry, await owner.createItem(registry, { price: 1000, quantityWanted: 3 }));
  await owner.createItem(registry, { name: 'Muslins' });
  await owner.send('PATCH', `/registries/${registry.id}`, { hideClaims });
  await sendAnonymously('POST', `/public/${registry.shareSlug}/views`);
  const app = await renderApp({ owner });
  await press(/Baby Martin/);
  return app;
}

async function openStats(options) {
  await openRegistry(options);
  await press('Stats');
}

const findChart = () => screen.findByRole('slider', { name: /1 view in the last 30 days/ });

it('shows the views, the visitors and the gifts', async () => {
  await openStats();

  expect(await screen.findByLabelText('1 View')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 Visitor')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 Gift')).toBeOnTheScreen();
});

it('shows the share given by value and the items that it leaves out', async () => {
  await openStats();

  expect(await screen.findByText('33%')).toBeOnTheScreen();
  expect(screen.getByText('1 item has no price')).toBeOnTheScreen();
});

it('shows the value of the day that is touched', async () => {
  await openStats();
  const chart = await findChart();
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 332 } } });

  await fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 40 } });

  expect(screen.getByText(/^\d+ \w+: 0 views$/)).toBeOnTheScreen();
});

it('lets a screen reader step through the days', async () => {
  await openStats();
  const chart = await findChart();

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: /^\d+ \w+: 0 views$/ });
});

it('hides the gift figures while the surprise is kept', async () => {
  await openStats({ hideClaims: true });

  expect(await screen.findByText(/Gift figures are hidden/)).toBeOnTheScreen();
  expect(screen.queryByText('Given by value')).not.toBeOnTheScreen();
});

it('loads by itself when the connection returns', async () => {
  const { setOffline } = await openRegistry();
  await setOffline(true);
  await press('Stats');
  await screen.findByText('You’re offline');

  await setOffline(false);

  expect(await findChart()).toBeOnTheScreen();
});

it('leads a free user through Upgrade to the statistics', async () => {
  await openStats({ isPremium: false });

  await press('Discover Nidelle Plus');
  await press('Continue');

  expect(await findChart()).toBeOnTheScreen();
});
