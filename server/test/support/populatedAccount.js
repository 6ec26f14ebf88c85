import { randomUUID } from 'node:crypto';
import { generateToken, hashToken } from '../../src/common/tokens.js';
import { insertViews } from '../../src/stats/viewRepository.js';
import { createGuest, createItem, createOwner, createRegistry, generateEmail, postClaim } from './clients.js';
import { putInvitation } from './coOwners.js';
import { uploadPhoto } from './photos.js';

export const requestSignIn = (server, email) =>
  createGuest(server).post('/auth/request').send({ email }).expect(204);

/** Creates a paid account that has a row in every table of user data. */
export async function createPopulatedAccount(server) {
  const { database, clock } = server.context;
  const owner = await createOwner(server, { isPremium: true });
  const userId = owner.user.id;
  const registry = await createRegistry(owner, {
    babyName: 'Lou',
    deliveryDetails: '1 rue des Lilas',
    paymentInstructions: 'By bank transfer',
  });
  const photo = await uploadPhoto(owner, registry);
  await owner
    .patch(`/registries/${registry.id}`)
    .send({ birthDate: '2027-01-02', birthMessage: 'Here at last', birthPhotoId: photo.photoId })
    .expect(200);
  const item = await createItem(owner, registry, { isGroupGift: true, isMustHave: true, note: 'Any colour' });

  const pushToken = generateToken();
  const { tokenHash: sessionTokenHash } = await database('sessions').where({ userId }).first();
  await database('pushTokens').insert({ token: pushToken, platform: 'ios', sessionTokenHash });
  await database('purchases').insert({ id: randomUUID(), userId, expiresAt: new Date('2100-01-01') });
  await insertViews(database, [
    {
      registryId: registry.id,
      visitorHash: hashToken(generateToken()),
      viewedAt: clock.now(),
      isFirstView: true,
    },
  ]);

  await postClaim(createGuest(server), { registry, item, amount: 2000, contact: 'mamie@example.com' }).expect(
    201,
  );
  await putInvitation(owner, registry, generateEmail()).expect(200);
  await owner.post('/checklist').send({ category: 'care', label: 'Nasal aspirator' }).expect(201);
  await requestSignIn(server, owner.user.email);
  return { owner, registry, item, photo, pushToken };
}
