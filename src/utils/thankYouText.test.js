import { createI18n } from '../locales/createI18n';
import { createThankYouText } from './thankYouText';

const createGift = (name, claim) => ({ item: { name }, claim: { amount: null, isThanked: false, ...claim } });

const COT = createGift('Cot');
const BATH = createGift('Bath');
const PLEDGE = createGift('Pram', { amount: 5000 });
const THANKED_HAT = createGift('Hat', { isThanked: true });

function createText(gifts, { locale = 'en', isThanked = false } = {}) {
  const t = createI18n(locale).getFixedT(locale, 'gifts');
  return createThankYouText({ giverName: 'Mamie', isThanked, gifts }, t);
}

describe('createThankYouText', () => {
  it.each([
    ['one gift', [COT], 'Thank you so much for “Cot”, Mamie!'],
    ['three gifts', [COT, BATH, createGift('Hat')], 'for “Cot”, “Bath” and “Hat”, Mamie!'],
    ['two pledges to one item', [PLEDGE, PLEDGE], 'for contributing to “Pram”, Mamie!'],
    ['a gift and a pledge', [PLEDGE, COT], 'Mamie, for “Cot”, and for contributing to “Pram”!'],
    ['only the gifts that are not thanked yet', [THANKED_HAT, COT], 'for “Cot”, Mamie!'],
    ['an item name with markup', [createGift('{{name}} & <b>')], 'for “{{name}} & <b>”, Mamie!'],
  ])('names %s', (_description, gifts, expected) => {
    expect(createText(gifts)).toContain(expected);
  });

  it('names every gift of a thanked guest', () => {
    expect(createText([THANKED_HAT], { isThanked: true })).toContain('for “Hat”, Mamie!');
  });

  it('uses French punctuation', () => {
    expect(createText([COT, BATH], { locale: 'fr' })).toContain(
      'pour «\u00a0Cot\u00a0» et «\u00a0Bath\u00a0»\u00a0!',
    );
  });
});
