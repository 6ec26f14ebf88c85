import { attempt, isPlainObject, lowerFirst, mapKeys, mapValues } from 'es-toolkit';
import { jsonrepair } from 'jsonrepair';
import { readSchemaProduct } from './schemaProduct.js';
import { getNodes, toList } from './schemaValues.js';

// `//<![CDATA[`, `/*]]>*/` and `<!--` around the JSON.
const WRAPPER = /^[\s/*]*(<!\[CDATA\[|<!--)[\s/*]*|(\/[/*] ?)?(\]\]>|-->)[\s/*]*$|;\s*$/g;

/** Some shops write `Offers` and `Price`. */
const normalizeKeys = (_key, value) =>
  isPlainObject(value) ? mapKeys(value, (_entry, key) => lowerFirst(key)) : value;

/** Templates leave raw line breaks, trailing commas and unescaped quotes. A block beyond repair gives null. */
function parseBlock(text) {
  const json = text.replace(WRAPPER, '');
  const parseJson = (source) => JSON.parse(source, normalizeKeys);
  return attempt(() => parseJson(json))[1] ?? attempt(() => parseJson(jsonrepair(json)))[1];
}

/** Replaces each `{ "@id": … }` property value of a top-level node with the top-level node that it names. */
function resolveReferences(nodes) {
  const nodeById = new Map(nodes.map((node) => [node['@id'], node]));
  const resolveValue = (value) =>
    isPlainObject(value) && value['@id'] ? { ...nodeById.get(value['@id']), ...value } : value;
  return nodes.map((node) => mapValues(node, (value) => toList(value).map(resolveValue)));
}

/** @param {import('../parsePage.js').Page} page */
export function readJsonLd(page) {
  const nodes = page
    .$('script[type*="ld+json" i]')
    .toArray()
    .flatMap((script) => getNodes(parseBlock(page.$(script).text())))
    .flatMap(({ '@graph': graph, ...node }) => [node, ...getNodes(graph)]);
  return readSchemaProduct(resolveReferences(nodes), page);
}
