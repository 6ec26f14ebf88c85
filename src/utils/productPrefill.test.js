import { selectPrefillValues, toPriceValues } from './productPrefill';

const EMPTY_VALUES = { name: '', photoUri: '', price: '', currency: 'EUR', suggestedBudget: '' };
const PRODUCT_VALUES = {
  name: 'Cot',
  photoUri: 'https://shop.example/cot.jpg',
  price: '80.00',
  currency: 'GBP',
};

const selectValues = ({ values, prefilledValues = {}, editedFieldNames = [] }) =>
  selectPrefillValues(PRODUCT_VALUES, {
    values: { ...EMPTY_VALUES, ...values },
    prefilledValues,
    editedFieldNames: new Set(editedFieldNames),
  });

describe('selectPrefillValues', () => {
  it('fills an empty form', () => {
    expect(selectValues({})).toEqual(PRODUCT_VALUES);
  });

  it('keeps the currency of a typed price', () => {
    expect(Object.keys(selectValues({ values: { price: '75' } }))).toEqual(['name', 'photoUri']);
  });

  it('leaves a field empty if it was cleared during the fetch', () => {
    expect(selectValues({ editedFieldNames: ['name'] })).not.toHaveProperty('name');
  });

  it('keeps the currency of a typed budget', () => {
    const selectedValues = selectValues({ values: { suggestedBudget: '50' } });

    expect(selectedValues.price).toBe('');
    expect(selectedValues).not.toHaveProperty('currency');
  });
});

describe('toPriceValues', () => {
  it.each([
    [
      { price: 2490, currency: 'EUR' },
      { price: '24,90', currency: 'EUR' },
    ],
    [
      { price: 2490, currency: 'JPY' },
      { price: '2490', currency: 'JPY' },
    ],
    [{ price: 2490, currency: null }, { price: '24,90' }],
    [{ price: null, currency: null }, null],
  ])('converts %j', (offer, expectedValues) => {
    expect(toPriceValues(offer, { locale: 'fr' })).toEqual(expectedValues);
  });

  it('ignores a price that is not in the locked currency', () => {
    expect(
      toPriceValues({ price: 2490, currency: 'USD' }, { locale: 'en', lockedCurrency: 'EUR' }),
    ).toBeNull();
  });
});
