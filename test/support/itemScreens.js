import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from './renderApp';

export const getShopUrl = (slug) => `${process.env.TEST_API_URL}/dev/shop/${slug}`;

/** Renders the app and opens a blank ItemEditor. */
export async function openItemEditor({ owner }) {
  const app = await renderApp({ owner });
  await press('Add item');
  await screen.findByLabelText('Product link');
  return app;
}

/** Renders the app and opens the ItemDetail of `item`. */
export async function openItemDetail({ owner, registry, item }) {
  const app = await renderApp({ owner });
  await fireEvent.press(await screen.findByText(registry.title));
  await fireEvent.press(await screen.findByText(item.name));
  await screen.findByRole('button', { name: 'Edit item' });
  return app;
}

export const waitForFieldValue = (label, expectedValue) =>
  waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue));

/** Waits until the server's items match `expectedItems`, in order. */
export const waitForItems = ({ owner, registry }, expectedItems) =>
  waitFor(async () => expect((await owner.getRegistry(registry)).items).toMatchObject(expectedItems), {
    interval: 200,
  });
