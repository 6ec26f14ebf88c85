import { partition, uniq } from 'es-toolkit';

// In this module, `t` translates the `gifts` namespace.

/** Returns "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList(texts, t) {
  if (texts.length < 2) return texts.join('');
  return t('list', { first: texts.slice(0, -1).join(', '), last: texts.at(-1) });
}

function formatItemNames(gifts, t) {
  const quotedNames = gifts.map(({ item }) => t('quote', { text: item.name }));
  return formatList(uniq(quotedNames), t);
}

/**
 * Names the gifts that are still to be thanked, or all of them for a thanked guest. It never states an amount.
 *
 * @param {import('./gifts').Guest} guest
 */
export function createThankYouText(guest, t) {
  const gifts = guest.gifts.filter(({ claim }) => guest.isThanked || !claim.isThanked);
  const [pledges, items] = partition(gifts, ({ claim }) => claim.amount !== null);
  const values = {
    name: guest.giverName,
    items: formatItemNames(items, t),
    pledges: formatItemNames(pledges, t),
  };

  if (pledges.length === 0) return t('thankYou.forItems', values);
  if (items.length === 0) return t('thankYou.forPledges', values);
  return t('thankYou.forBoth', values);
}
