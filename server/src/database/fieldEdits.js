import { mapValues, pickBy } from 'es-toolkit';

export const convertEmptyStringsToNull = (fields) =>
  mapValues(fields, (value) => (value === '' ? null : value));

/**
 * Resolves an edit against a locked row, the last writer winning per field.
 *
 * @param {{ fieldEditTimes: string | null }} row
 * @param {{ editedAt?: string }} edit The changed fields and their edit time, which is clamped to `now`.
 * @param {Date} now
 * @returns {object} The columns to update: the winning fields and `fieldEditTimes`.
 */
export function resolveFieldEdits(row, { editedAt, ...fields }, now) {
  const editTime = editedAt ? Math.min(Date.parse(editedAt), now.getTime()) : now.getTime();
  const storedTimes = JSON.parse(row.fieldEditTimes) ?? {};
  const winningFields = pickBy(fields, (_value, name) => editTime >= (storedTimes[name] ?? -Infinity));
  return {
    ...convertEmptyStringsToNull(winningFields),
    fieldEditTimes: JSON.stringify({ ...storedTimes, ...mapValues(winningFields, () => editTime) }),
  };
}
