import { load } from 'cheerio';
import { createGuest, createItem, createOwner, createRegistry } from '../support/clients.js';

export const getPagePath = (registry, suffix = '') => `/public/${registry.shareSlug}${suffix}`;

export const getFormPath = (registry, item) => getPagePath(registry, `/items/${item.id}/claim`);

/** Awaits a supertest request and adds `$`, the parsed page. */
export async function parsePage(request) {
  const response = await request;
  return Object.assign(response, { $: load(response.text ?? '') });
}

export const getPage = (guest, registry, suffix) => parsePage(guest.get(getPagePath(registry, suffix)));

export const postForm = (guest, path, fields = {}) =>
  parsePage(guest.post(path).type('form').send(fields).redirects(1));

/** Opens the claim form and submits it, as a browser without JavaScript does. */
export async function submitClaimForm(guest, { registry, item, ...fields }) {
  const path = getFormPath(registry, item);
  const { $ } = await parsePage(guest.get(path));
  return postForm(guest, path, { id: $('[name=id]').val(), giverName: 'Mamie', ...fields });
}

export const listTexts = ($, selector) =>
  $(selector)
    .toArray()
    .map((element) => $(element).text());

/** `itemFields` has one element per item. `registryFields` may hold any field of `RegistryUpdate`. */
export async function createSharedRegistry(
  server,
  itemFields = [{}],
  registryFields = {},
  ownerOptions = {},
) {
  const owner = await createOwner(server, ownerOptions);
  const registry = await createRegistry(owner);
  const editRegistry = (edit) => owner.patch(`/registries/${registry.id}`).send(edit).expect(200);
  await editRegistry(registryFields);
  const items = [];
  for (const fields of itemFields) items.push(await createItem(owner, registry, fields));
  return { owner, registry, items, item: items[0], editRegistry, guest: createGuest(server) };
}
