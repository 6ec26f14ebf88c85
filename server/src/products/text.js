import { load } from 'cheerio/slim';
import { intersection, uniq } from 'es-toolkit';

/** Also removes control characters, soft hyphens, zero-width spaces, and lone surrogates, which the API refuses. */
export const normalizeWhitespace = (text) =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[\u00ad\u200b\u200e\u200f\p{Cs}]/gu, '')
    .trim();

// Shops leave these in names. Other text in angle brackets, an unpaired `<b>` included, belongs to the name.
const FORMATTING_MARKUP = /<br ?\/?>|<(b|em|i|p|small|span|strong|sub|sup)(?:\s[^<>]*)?>(.*?)<\/\1>/gi;

// HTML also decodes some entities without their semicolon, which would read `Four&micro-ondes` as `Fourµ-ondes`.
const decodeEntities = (text) => text.replace(/&#?\w+;/g, (entity) => load(entity).text());

/** Decodes twice, since templates often escape text that is already escaped. */
export const toPlainText = (text) =>
  normalizeWhitespace(decodeEntities(decodeEntities(text)).replace(FORMATTING_MARKUP, ' $2 '));

/** Lowercase runs of letters and digits, without accents. */
export const splitWords = (text) =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** The share, from 0 to 1, of the words of `part` that occur in `whole`. */
export function computeWordCoverage(part, whole) {
  const words = uniq(splitWords(part));
  return words.length === 0 ? 0 : intersection(words, splitWords(whole)).length / words.length;
}

/** From 0, for no shared word, to 1, for the same words. */
export const computeSimilarity = (first, second) =>
  Math.sqrt(computeWordCoverage(first, second) * computeWordCoverage(second, first));
