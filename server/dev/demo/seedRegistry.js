import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { createClaim } from '../../src/claims/guestClaimService.js';
import { editClaim } from '../../src/claims/ownerClaimService.js';
import { hashToken } from '../../src/common/tokens.js';
import { storePhoto } from '../../src/images/photoService.js';
import { createItem } from '../../src/items/itemService.js';
import { JOB_TYPES } from '../../src/jobs/jobTypes.js';
import { createRegistry, editRegistry } from '../../src/registries/registryService.js';
import { recordView } from '../../src/stats/viewService.js';
import { getLocalUrl } from '../devNetwork.js';
import { SHOP_CURRENCY, getPhotoPath, getProductPath } from '../shop/catalogue.js';
import { renderPhoto } from '../shop/shopPhotos.js';

const VISITOR_COUNT = 47;
const MINUTES_BETWEEN_VIEWS = 7;

const subtractFromNow = (context, duration) => DateTime.fromJSDate(context.clock.now()).minus(duration);

/** Returns a context whose clock reads `duration` earlier, so that the real services write past dates. */
function backdateContext(context, duration) {
  return { ...context, clock: { now: () => subtractFromNow(context, duration).toJSDate() } };
}

function getItemFields(config, productsBySlug, { product: slug, photo = slug, claims, ...fields }) {
  const ownFields = {
    ...fields,
    currency: SHOP_CURRENCY,
    imageUrl: getLocalUrl(config) + getPhotoPath(photo),
  };
  if (!slug) return ownFields;
  const { name, category, price } = productsBySlug[slug];
  return { name, category, price, sourceUrl: config.publicUrl + getProductPath(slug), ...ownFields };
}

async function seedClaim(context, { registry, item, guestsByKey }, claimData) {
  const { guest, daysAgo, isReceived = false, isThanked = false, ...fields } = claimData;
  const claim = await createClaim(backdateContext(context, { days: daysAgo }), {
    ...guestsByKey[guest],
    ...fields,
    slug: registry.shareSlug,
    itemId: item.id,
    guestTokenHash: hashToken(`demo guest ${guest}`),
  });
  await editClaim(context, {
    userId: registry.creatorId,
    claimId: claim.id,
    edit: { isReceived, isThanked },
  });
}

async function seedViews(context, registry, dailyViewCounts) {
  const viewAges = dailyViewCounts.flatMap((viewCount, dayIndex) =>
    Array.from({ length: viewCount }, (_view, viewIndex) => ({
      days: dailyViewCounts.length - 1 - dayIndex,
      minutes: (viewCount - viewIndex) * MINUTES_BETWEEN_VIEWS,
    })),
  );
  for (const [index, age] of viewAges.entries()) {
    await recordView(backdateContext(context, age), {
      slug: registry.shareSlug,
      visitorId: `demo visitor ${index % VISITOR_COUNT}`,
    });
  }
}

async function seedBirthPhoto(context, ownership, slug) {
  const photoId = randomUUID();
  await storePhoto(context, { ...ownership, photoId, bytes: await renderPhoto(slug) });
  await editRegistry(context, { ...ownership, edit: { birthPhotoId: photoId } });
}

/** Creates one entry of a demo file's `registries`. The sample shop must be reachable, since it serves the photos. */
export async function seedRegistry(context, { userId, productsBySlug, guestsByKey }, registryData) {
  const {
    items,
    dailyViewCounts = [],
    createdDaysAgo,
    dueInDays,
    bornDaysAgo,
    birthPhoto,
    status = 'active',
    ...fields
  } = registryData;
  const creationContext = backdateContext(context, { days: createdDaysAgo });
  const registry = await createRegistry(creationContext, {
    userId,
    fields: {
      ...fields,
      dueDate: dueInDays ? subtractFromNow(context, { days: -dueInDays }).toISODate() : null,
      birthDate: bornDaysAgo ? subtractFromNow(context, { days: bornDaysAgo }).toISODate() : null,
    },
  });
  const ownership = { userId, registryId: registry.id };

  for (const itemData of items) {
    const itemFields = getItemFields(context.config, productsBySlug, itemData);
    const { item } = await createItem(creationContext, { ...ownership, fields: itemFields });
    // The queued job would do the same, but the caller expects stored photos on return.
    await JOB_TYPES.copyItemImage.run(context, { itemId: item.id });
    for (const claimData of itemData.claims ?? []) {
      await seedClaim(context, { registry, item, guestsByKey }, claimData);
    }
  }
  await seedViews(context, registry, dailyViewCounts);
  if (birthPhoto) await seedBirthPhoto(context, ownership, birthPhoto);
  await editRegistry(context, { ...ownership, edit: { status } });
}
