import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from './renderApp';
import { createOwner } from './serverApi';

/** Creates an owner with one registry, "Baby Martin", and applies `changes` to it. */
export async function createOwnedRegistry(changes = {}, ownerOptions = {}) {
  const owner = await createOwner(ownerOptions);
  const { id } = await owner.createRegistry();
  return { owner, registry: await owner.send('PATCH', `/registries/${id}`, changes) };
}

/** Renders the app, opens "Baby Martin", and presses a `tile` of its summary or a `menuItem` of its menu. */
export async function renderRegistryScreen(owner, { tile, menuItem, services }) {
  const app = await renderApp({ owner, services });
  await press(/Baby Martin/);
  await press(tile ?? 'More actions');
  if (menuItem) await press(menuItem, 'menuitem');
  return app;
}

export const waitForServerRegistry = ({ owner, registry }, expectedFields) =>
  waitFor(async () => expect(await owner.getRegistry(registry)).toMatchObject(expectedFields));

export const waitUntilDisabled = (name) =>
  waitFor(() => expect(screen.getByRole('button', { name })).toBeDisabled());
