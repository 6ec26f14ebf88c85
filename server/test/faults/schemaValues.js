import { randomUUID } from 'node:crypto';
import { mapValues, pick } from 'es-toolkit';
import { listOperations, resolveSchema } from '../../dev/apiOperations.js';

const NESTING_DEPTH = 20_000;

// Values are JSON text, because JSON.stringify cannot produce all of them.
export const DEEP_ARRAY = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const JSON_BY_TYPE = {
  string: '"1"',
  integer: '1',
  number: '1.5',
  boolean: 'true',
  array: '[]',
  object: '{}',
};

// No value names a host other than loopback.
const VALUES_BY_FORMAT = {
  email: {
    valid: ['parent@example.com', `${'a'.repeat(242)}@example.com`],
    invalid: ['parent', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'],
  },
  date: { valid: ['2027-03-01', '1000-01-01', '2999-12-31'], invalid: ['2027-02-31', '0000-00-00', 'soon'] },
  'edit-time': {
    valid: ['2027-01-11T10:00:00Z', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
    invalid: ['2027-13-01T00:00:00Z', 'now'],
  },
  'http-url': {
    valid: ['http://127.0.0.1/cot', `http://127.0.0.1/${'👶'.repeat(2031)}`],
    invalid: ['javascript:alert(1)', 'http://', 'http://[::1'],
  },
  currency: { valid: ['EUR', 'JPY', 'TND'], invalid: ['EURO', 'ZZZ', 'constructor'] },
  'time-zone': { valid: ['Europe/Paris', 'Pacific/Kiritimati'], invalid: ['Mars/Olympus', ''] },
};

/** Values that `schema` accepts: an ordinary one first, then those at its limits. */
export function listValidValues(reference) {
  const schema = resolveSchema(reference);
  const nullValues = schema.nullable ? [null] : [];
  if (schema.enum) return schema.enum;
  if (schema.format) return [...VALUES_BY_FORMAT[schema.format].valid, ...nullValues];
  if (schema.pattern) return [randomUUID(), ...nullValues];
  if (schema.type === 'boolean') return [true, false];
  if (schema.type === 'integer') return [schema.minimum, schema.maximum, ...nullValues];
  if (schema.type === 'array') return [[], Array(schema.maxItems).fill(listValidValues(schema.items)[0])];
  return ['text', `'"\\?<%`, '👶'.repeat(schema.maxLength ?? 10_000), ...nullValues];
}

function listOutOfRangeValues(schema) {
  const values = [...(VALUES_BY_FORMAT[schema.format]?.invalid ?? [])];
  if (!schema.nullable) values.push(null);
  if (schema.type === 'string') values.push('a\0b', 'a\ud800b');
  if (schema.enum || schema.pattern) values.push('unknown', 'é'.repeat(36));
  if (schema.minLength) values.push('', '   ');
  if (schema.maxLength) values.push('a'.repeat(schema.maxLength + 1));
  if (schema.type === 'integer') values.push(schema.minimum - 1, schema.maximum + 1, 1e308);
  if (schema.maxItems) values.push([0], Array(schema.maxItems + 1).fill(listValidValues(schema.items)[0]));
  return values;
}

/** The JSON texts of values that `schema` refuses. */
export function listInvalidJson(reference) {
  const schema = resolveSchema(reference);
  const wrongTypes = Object.entries(JSON_BY_TYPE).filter(([type]) => type !== schema.type);
  return [
    ...wrongTypes.map(([, json]) => json),
    ...listOutOfRangeValues(schema).map((value) => JSON.stringify(value)),
    '1e999',
    DEEP_ARRAY,
  ];
}

export const createMinimalBody = ({ properties, required = [] }) =>
  mapValues(pick(properties, required), (property) => listValidValues(property)[0]);

/** One element per operation that takes JSON, and per alternative of a `oneOf`. */
export function listJsonOperations() {
  return listOperations().flatMap((operation) => {
    const content = operation.requestBody?.content['application/json'];
    if (!content) return [];
    const schema = resolveSchema(content.schema);
    return (schema.oneOf ?? [schema]).map((bodySchema) => ({ ...operation, bodySchema }));
  });
}

export const INVALID_PATH_SEGMENTS = [
  '0',
  '%00',
  '%',
  '%ED%A0%80',
  '%C3%A9',
  '%F0%9F%91%B6',
  '%27%22%3F',
  'a'.repeat(5000),
];
