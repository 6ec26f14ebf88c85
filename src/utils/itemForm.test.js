import {
  getGroupGiftLock,
  getItemChanges,
  hasGroupGiftChange,
  shouldSuggestGroupGift,
  toFormValues,
  toItemFields,
} from './itemForm';

const createValues = (overrides) => ({
  ...toFormValues({ name: 'Cot', price: 1200, currency: 'EUR' }, 'en'),
  ...overrides,
});

describe('toItemFields', () => {
  it.each([
    ['19.99', 1999],
    ['1\u202f299,00', 129900],
    ['1,299.00', 129900],
    ['24 €', 2400],
    ['', null],
    ['0', 0],
  ])('reads the price %j as %j', (price, expectedPrice) => {
    expect(toItemFields(createValues({ price })).price).toBe(expectedPrice);
  });

  it('puts a pasted name on one line', () => {
    expect(toItemFields(createValues({ name: 'Beech cot\r\n60 × 120 cm' })).name).toBe(
      'Beech cot 60 × 120 cm',
    );
  });

  it('gives a typed link its scheme', () => {
    expect(toItemFields(createValues({ sourceUrl: 'www.shop.example/p' })).sourceUrl).toBe(
      'https://www.shop.example/p',
    );
  });

  it('gives a group gift a quantity of 1', () => {
    expect(toItemFields(createValues({ quantityWanted: 3, isGroupGift: true })).quantityWanted).toBe(1);
  });
});

describe('getItemChanges', () => {
  it.each([
    ['nothing for an amount that is only retyped', { price: '12' }, {}],
    ['only the edited field', { note: 'Oak' }, { note: 'Oak' }],
    ['an amount with its currency', { price: '15' }, { price: 1500, currency: 'EUR' }],
    [
      'the amounts in the minor unit of a new currency',
      { currency: 'JPY' },
      { currency: 'JPY', price: 12, suggestedBudget: null },
    ],
  ])('returns %s', (_description, overrides, expectedChanges) => {
    expect(getItemChanges(createValues(), createValues(overrides))).toEqual(expectedChanges);
  });
});

describe('getGroupGiftLock', () => {
  it.each([
    ['a new item under the surprise', false, undefined, null],
    ['an item under the surprise', false, {}, 'hidden'],
    ['an item with a claim', true, { claims: [{}] }, 'claimed'],
    ['an item without claims', true, { claims: [] }, null],
  ])('for %s', (_description, hasClaimData, item, expectedLock) => {
    expect(getGroupGiftLock({ hasClaimData }, item)).toBe(expectedLock);
  });
});

describe('hasGroupGiftChange', () => {
  it.each([
    [false, { isGroupGift: true }, true],
    [false, { currency: 'USD' }, false],
    [true, { currency: 'USD' }, true],
    [true, { price: 100, currency: 'EUR' }, false],
  ])('with isGroupGift %s and changes %j is %s', (isGroupGift, changes, isExpected) => {
    expect(hasGroupGiftChange({ isGroupGift, currency: 'EUR' }, changes)).toBe(isExpected);
  });
});

describe('shouldSuggestGroupGift', () => {
  it.each([
    [{ price: '150' }, true],
    [{ price: '149.99' }, false],
    [{ price: '' }, false],
    [{ price: '449', quantityWanted: 2 }, false],
    [{ price: '449', isGroupGift: true }, false],
    [{ price: '20000', currency: 'KRW' }, false],
  ])('for %j is %s', (overrides, isExpected) => {
    expect(shouldSuggestGroupGift(createValues(overrides))).toBe(isExpected);
  });
});
