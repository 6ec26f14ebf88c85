import { parseLink } from './productLinks';
import { extractNameFromText, suggestProductName } from './productNames';

describe('suggestProductName', () => {
  it.each([
    ['Gigoteuse en lin https://shop.example/p', 'Gigoteuse en lin'],
    ['Check out this item: Oak cot, 60 × 120 on Shop.com https://shop.example/p', 'Oak cot, 60 × 120'],
    ['Découvrez « Tapis d’éveil » sur Etsy : https://shop.example/p', 'Tapis d’éveil'],
    ['Regarde ça https://shop.example/chambre-et-sommeil/lit-b%C3%A9b%C3%A9-80248567.html !', 'Lit bébé'],
    ['https://shop.example/Folding-Bath-2-in-1/dp/B08XYZ1234/ref=sr_1_3', 'Folding Bath 2 in 1'],
    ['Regarde ça https://shop.example/p !', ''],
    ['https://shop.example/d/aBcDeFg', ''],
    ['https://shop.example/broken-escape-%E9', ''],
  ])('reads %j as %j', (text, expectedName) => {
    expect(suggestProductName(parseLink(text))).toBe(expectedName);
  });
});

describe('extractNameFromText', () => {
  it('cuts a long text to 120 characters at a word boundary', () => {
    expect(extractNameFromText('Blanket '.repeat(40))).toBe('Blanket '.repeat(15).trim());
  });
});
