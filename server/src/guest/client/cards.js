const listCards = (root) => [...root.querySelectorAll('.card')];

/** Gives `page` the card order and visibility of the displayed list. New cards go last. */
export function keepCardPositions(page) {
  const list = page.getElementById('cards');
  if (!list) return;

  const keptCards = [];
  for (const currentCard of listCards(document)) {
    const card = page.getElementById(currentCard.id);
    if (!card) continue;
    card.hidden = card.hidden && currentCard.hidden;
    keptCards.push(card);
  }
  list.prepend(...keptCards);
  page.getElementById('no-match').hidden = listCards(page).some((card) => !card.hidden);
}

const readStatus = (card) =>
  [...card.querySelectorAll('[data-status]')].map((element) => element.textContent.trim()).join(', ');

/** One sentence per card whose status differs in `page`, or a general one for any other change. */
export function describeChanges(page, texts) {
  const changedCards = listCards(page).filter((card) => {
    const currentCard = document.getElementById(card.id);
    return currentCard && readStatus(currentCard) !== readStatus(card);
  });
  const sentences = changedCards.map((card) => {
    const values = {
      name: card.querySelector('h2').textContent,
      status: readStatus(card) || texts.available,
    };
    return texts.itemStatus.replace(/\[(name|status)\]/g, (_placeholder, key) => values[key]);
  });
  return sentences.join(' ') || texts.updated;
}
