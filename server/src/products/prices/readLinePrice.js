import { minBy } from 'es-toolkit';
import { findPrices } from './parsePrice.js';
import { readDisplayedPrice } from './readPrice.js';

// An amount inside a paragraph is seldom the price.
const MAX_LINE_LENGTH = 100;

// Words that describe an amount as something other than the current price, in English, French, German and Spanish.
const WORDS_BEFORE = [
  // A former or recommended price
  'was|rrp|msrp|uvp|(list|original|retail|old) price|compare at|originally|au lieu de|avant|ancien prix',
  'prix (conseillé|initial|barré|d.origine|de référence)|statt|antes',
  // A saving
  'save|savings?|économi\\p{L}+|remise|réduction|sparen|ahorr\\p{L}+|coupon|voucher',
  // A delivery charge or threshold
  'shipping|delivery|postage|livraison|frais de port|versand\\p{L}*|envío|orders?|spend|over|above',
  // An instalment
  '\\d+ ?(x|×|fois)|payments? of|instal+ments?|mensualités?|cuotas?|raten|as low as',
  // A part of the price
  'dont|éco-?(part\\p{L}*|taxe)|deposit',
];

const WORDS_AFTER = [
  '(/|per|par|a|pro|al|le) ?(mo|month|mois|monat|mes|week|wk|semaine|kg|l|litre|oz|100 ?(g|ml))',
  'off|discount|de (remise|réduction)|offerts?|rabatt|cashback',
  'd.achats?|d.éco-?\\p{L}*|or more|(for )?(shipping|delivery|postage)$|de (livraison|frais)',
  '(x|×) ?\\d+|sans frais|ht|ex(cl)?\\.? (vat|tax)',
];

const OTHER_AMOUNT_BEFORE = new RegExp(
  `(?<!\\p{L})(${WORDS_BEFORE.join('|')})(?!\\p{L})|(^ ?[-−+]|\\d ?[x×]) ?$`,
  'iu',
);
const OTHER_AMOUNT_AFTER = new RegExp(`^[ *]*(${WORDS_AFTER.join('|')})(?!\\p{L})`, 'iu');

// A letter directly after the number, as in `KR 12GB`, makes it part of a model number.
const isOtherAmount = ({ textBefore, textAfter }) =>
  OTHER_AMOUNT_BEFORE.test(textBefore) || OTHER_AMOUNT_AFTER.test(textAfter) || /^[A-Z]/.test(textAfter);

/**
 * Returns the first amount of a line that its neighbouring words do not describe as something else.
 *
 * @param {{ text: string, previousText?: string }} line `previousText` is a label if it ends with a colon.
 */
export function readLinePrice({ text, previousText = '' }, page) {
  if (text.length > MAX_LINE_LENGTH) return undefined;
  const label = previousText.endsWith(':') ? previousText : '';
  const getText = (startIndex, endIndex) => text.slice(startIndex, endIndex).replaceAll('\t', ' ');
  const [first, second] = findPrices(text)
    .map((match, index, matches) => ({
      price: readDisplayedPrice(match, page),
      textBefore: match.startIndex === 0 ? label : getText(matches[index - 1]?.endIndex, match.startIndex),
      textAfter: getText(match.endIndex, matches[index + 1]?.startIndex),
    }))
    .filter((amount) => amount.price && !isOtherAmount(amount));

  // Of two amounts side by side, the higher is the former price, which a style sheet crosses out.
  const isPair = second && first.textAfter.trim() === '' && first.price.currency === second.price.currency;
  return isPair ? minBy([first.price, second.price], ({ price }) => price) : first?.price;
}
