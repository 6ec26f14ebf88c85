import { createI18n } from '../locales/createI18n';
import { createGiftRecord, createPledgeValidator } from './giftRecord';

const ITEM = { isGroupGift: false, currency: 'EUR', quantityWanted: 3, quantityGiven: 1 };
const GROUP_GIFT = { isGroupGift: true, currency: 'EUR', price: 30_000, amountPledged: 10_000 };
const OPEN_FUND = { ...GROUP_GIFT, price: null };
const VALUES = { source: 'recorded', giverName: ' Papi ', quantity: 2, amount: '12,50' };

describe('createGiftRecord', () => {
  it.each([
    ['a gift', ITEM, {}, { giverName: 'Papi', quantity: 2 }],
    ['an owned item without a name', ITEM, { source: 'owned' }, { quantity: 2 }],
    ['no more than the remaining quantity', ITEM, { quantity: 3 }, { giverName: 'Papi', quantity: 2 }],
    ['a pledge', GROUP_GIFT, {}, { giverName: 'Papi', amount: 1250 }],
    ['the remaining amount of an owned group gift', GROUP_GIFT, { source: 'owned' }, { amount: 20_000 }],
  ])('records %s', (_description, item, values, expected) => {
    expect(createGiftRecord(item, { ...VALUES, ...values })).toEqual(expected);
  });
});

describe('createPledgeValidator', () => {
  const validatePledge = (item, text) =>
    createPledgeValidator(createI18n('en').t, { item, locale: 'en' })(text);

  it.each([
    ['200', true],
    ['200.01', 'Only €200 is left to give.'],
    ['', 'Enter the amount given.'],
    ['0', 'Enter the amount given.'],
    ['lots', 'Enter an amount such as 24.90.'],
  ])('answers "%s" with %s', (text, expected) => {
    expect(validatePledge(GROUP_GIFT, text)).toBe(expected);
  });

  it('accepts any amount for an open fund', () => {
    expect(validatePledge(OPEN_FUND, '5 000')).toBe(true);
  });
});
