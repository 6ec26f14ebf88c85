import { mapValues, omitBy, pick, pickBy } from 'es-toolkit';
import { REQUEST_FIELDS } from '../api/generated/requestFields';

const AMOUNT_FIELDS = ['price', 'suggestedBudget'];

// The server stores the same value, so the projection does not change when the response arrives.
const normalizeValue = (value) => (typeof value === 'string' ? value.trim() || null : value);

/** Keeps the fields that the request schema `schemaName` accepts. */
export function normalizeFields(schemaName, fields) {
  const acceptedFields = omitBy(pick(fields, REQUEST_FIELDS[schemaName]), (value) => value === undefined);
  return mapValues(acceptedFields, normalizeValue);
}

export function getChangedFields(schemaName, resource, changes) {
  return pickBy(normalizeFields(schemaName, changes), (value, name) => value !== resource?.[name]);
}

/** An amount means nothing without its currency, so they compete together against another device's edit. */
export function addCoupledFields(item, fields) {
  if (!item) return fields;
  if ('currency' in fields) return { ...pick(item, AMOUNT_FIELDS), ...fields };
  if (AMOUNT_FIELDS.some((name) => name in fields)) return { currency: item.currency, ...fields };
  return fields;
}
