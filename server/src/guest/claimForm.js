import { randomUUID } from 'node:crypto';
import { mapValues, pickBy } from 'es-toolkit';
import { ID_PATTERN, LIMITS, SCHEMAS } from '../common/apiSpec.js';
import { toMinorUnits } from '../common/currency.js';
import { isStorableText } from '../http/requestValidation.js';
import { parseAmount } from './parseAmount.js';

/** @typedef {{ value: unknown } | { error: { code: string, limit?: number } }} ParsedField */

function parseText(text, { minLength = 0, maxLength }) {
  // Browsers submit each line break as CRLF, which would count twice.
  const value = text.replaceAll('\r\n', '\n').trim();
  const { length } = [...value];
  if (!isStorableText(value)) return { error: { code: 'invalidText' } };
  if (length < minLength) return { error: { code: 'nameRequired' } };
  if (length > maxLength) return { error: { code: 'tooLong', limit: maxLength } };
  return { value };
}

function parseQuantity(text) {
  const { minimum, maximum } = SCHEMAS.Quantity;
  const value = Number(text);
  const isValid = Number.isInteger(value) && value >= minimum && value <= maximum;
  return isValid ? { value } : { error: { code: 'invalidQuantity', limit: maximum } };
}

function parsePledge(text, currency) {
  const value = parseAmount(text, currency);
  const limit = toMinorUnits(LIMITS.maxAmountMajorUnits, currency);
  if (value === null || value < SCHEMAS.PledgeAmount.minimum) return { error: { code: 'invalidAmount' } };
  return value > limit ? { error: { code: 'amountTooHigh', limit } } : { value };
}

/**
 * Applies the rules of the `ClaimCreate` schema to a form post.
 * Returns the `fields` of the claim, and `errors` by field name, which is empty if the form is valid.
 */
export function parseClaimForm(
  { id = '', giverName = '', message = '', contact = '', quantity = '1', amount = '' },
  item,
) {
  /** @type {Record<string, ParsedField>} */
  const results = {
    id: { value: ID_PATTERN.test(id) ? id : randomUUID() },
    giverName: parseText(giverName, SCHEMAS.GiverName),
    message: parseText(message, SCHEMAS.LongText),
    contact: parseText(contact, SCHEMAS.Contact),
    ...(item.isGroupGift
      ? { amount: parsePledge(amount, item.currency) }
      : { quantity: parseQuantity(quantity) }),
  };
  return {
    fields: mapValues(results, ({ value }) => value),
    errors: pickBy(
      mapValues(results, ({ error }) => error),
      Boolean,
    ),
  };
}
