import { attempt, upperFirst } from 'es-toolkit';
import { MAX_LENGTHS } from '../api/generated/limits';
import { getTextLength } from './validation';

// What people and shop apps write around a product's name, in English and French.
const INTRODUCTION_PATTERN =
  /^(regardez?( (ça|ceci|cet article|ce produit|ce que j.ai trouvé))?|découvrez?|j.ai trouvé( (ça|ceci))?|check (this )?out( this( item| product)?)?|(take a )?look (at( this)?|what i found)|i found( this)?|vu|seen)(?=[\s:,!]|$)/i;
const SHOP_SUFFIX_PATTERN = /(^|\s)((on|at|sur|chez) \S+\.[a-z]{2,}|(on|sur) (Amazon|Etsy|eBay|Vinted))$/i;
const OUTER_PUNCTUATION_PATTERN = /^[\s:;,.!?|«“–—-]+|[\s:;,.!?|»”–—-]+$/g;
const IDENTIFIER_PATTERN = /\d{4}|^(?=.*\d).{8,}$/;
// A single word in a path is more often a short link's code or a section than a product.
const MIN_PATH_WORD_COUNT = 2;

const trimPunctuation = (text) => text.replace(OUTER_PUNCTUATION_PATTERN, '');

function truncateName(name) {
  if (getTextLength(name) <= MAX_LENGTHS.ItemName) return name;
  const characters = [...name].slice(0, MAX_LENGTHS.ItemName + 1);
  const spaceIndex = characters.lastIndexOf(' ');
  return characters.slice(0, spaceIndex > 0 ? spaceIndex : MAX_LENGTHS.ItemName).join('');
}

/** The product name in `text`, or '' if it holds none. */
export function extractNameFromText(text) {
  const sentence = trimPunctuation(text.replace(/\s+/g, ' '));
  const name = trimPunctuation(sentence.replace(INTRODUCTION_PATTERN, '').replace(SHOP_SUFFIX_PATTERN, ''));
  return truncateName(upperFirst(name));
}

function splitPathSegment(segment) {
  const [, decodedSegment] = attempt(() => decodeURIComponent(segment));
  return (decodedSegment ?? '')
    .replace(/\.(html?|php|aspx?)$/i, '')
    .split(/[\s_+-]+/)
    .filter((word) => word && !IDENTIFIER_PATTERN.test(word) && !word.includes('='));
}

function extractNameFromPath(url) {
  // Categories come before the product, and identifiers after it.
  const words = new URL(url).pathname
    .split('/')
    .map(splitPathSegment)
    .findLast((segmentWords) => segmentWords.filter((word) => word.length > 2).length >= MIN_PATH_WORD_COUNT);
  return words ? truncateName(upperFirst(words.join(' '))) : '';
}

/** A name for a product whose page is unreadable, or ''. The argument is a result of `parseLink`. */
export const suggestProductName = ({ url, surroundingText }) =>
  extractNameFromText(surroundingText) || extractNameFromPath(url);
