import { isPlainObject } from 'es-toolkit';

// Any schema.org property may hold one value or a list, and a value may be text or a node.

export const toList = (value) => [value ?? []].flat(2);

export const getNodes = (value) => toList(value).filter(isPlainObject);

/** The first text of a property, from a string or a `{ "@value": … }` object. */
export const getText = (value) =>
  toList(value)
    .map((entry) => entry?.['@value'] ?? entry)
    .find((entry) => typeof entry === 'string' && entry.trim() !== '');

/** Matches `Product`, `schema:Product` and `https://schema.org/Product` alike. */
export const hasType = (node, typePattern) =>
  toList(node['@type']).some(
    (type) => typeof type === 'string' && typePattern.test(type.split(/[/:#]/).at(-1)),
  );
