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

const OTHER_AMOUNT_BEFORE = new RegExp(`(?<!\\p{L})(${WORDS_BEFORE.join('|')})(?!\\p{L})|^ ?[-−+] ?$`, 'iu');
const OTHER_AMOUNT_AFTER = new RegExp(`^[ *]*(${WORDS_AFTER.join('|')})(?!\\p{L})`, 'iu');

export const isOtherAmount = ({ textBefore, textAfter }) =>
  OTHER_AMOUNT_BEFORE.test(textBefore.replaceAll('\t', ' ')) ||
  OTHER_AMOUNT_AFTER.test(textAfter.replaceAll('\t', ' '));
