// Writes src/api/generated/ from server/openapi.yaml. With --check it writes nothing, and exits 1 if a file is stale.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { mapValues, pick, without } from 'es-toolkit';
import openapiTS, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

const SPEC_URL = new URL('../server/openapi.yaml', import.meta.url);
const OUTPUT_DIRECTORY_URL = new URL('../src/api/generated/', import.meta.url);
const HEADER = '// Generated from server/openapi.yaml by `npm run api:generate`. Do not edit.\n\n';

const TEXT_SCHEMA_NAMES = [
  'Title',
  'ItemName',
  'GiverName',
  'OptionalName',
  'LongText',
  'ChecklistLabel',
  'Url',
  'Email',
];
const REQUEST_SCHEMA_NAMES = [
  'AccountUpdate',
  'RegistryCreate',
  'RegistryUpdate',
  'ItemCreate',
  'ItemUpdate',
  'GiftRecord',
  'ClaimUpdate',
  'ChecklistEntryCreate',
  'ChecklistEntryUpdate',
];

function formatConstants(constants) {
  return Object.entries(constants)
    .map(([name, value]) => `export const ${name} = ${JSON.stringify(value, null, 2)};\n`)
    .join('\n');
}

async function generateFiles() {
  const spec = parse(readFileSync(SPEC_URL, 'utf8'));
  const { schemas } = spec.components;
  return {
    'schema.d.ts': astToString(await openapiTS(SPEC_URL)),
    'limits.js': formatConstants({
      LIMITS: spec['x-limits'],
      MAX_LENGTHS: mapValues(pick(schemas, TEXT_SCHEMA_NAMES), (schema) => schema.maxLength),
      QUANTITY_RANGE: { min: schemas.Quantity.minimum, max: schemas.Quantity.maximum },
      ITEM_CATEGORIES: schemas.ItemCategory.enum,
      CHECKLIST_CATEGORIES: schemas.ChecklistCategory.enum,
      LOCALES: schemas.Locale.enum,
    }),
    'requestFields.js': formatConstants({
      REQUEST_FIELDS: mapValues(pick(schemas, REQUEST_SCHEMA_NAMES), (schema) =>
        without(Object.keys(schema.properties), 'id', 'editedAt'),
      ),
    }),
  };
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

for (const [fileName, body] of Object.entries(await generateFiles())) {
  const fileUrl = new URL(fileName, OUTPUT_DIRECTORY_URL);
  const content = HEADER + body;
  if (!options.check) {
    mkdirSync(OUTPUT_DIRECTORY_URL, { recursive: true });
    writeFileSync(fileUrl, content);
  } else if (!existsSync(fileUrl) || readFileSync(fileUrl, 'utf8') !== content) {
    console.error(`src/api/generated/${fileName} is stale; run \`npm run api:generate\``);
    process.exitCode = 1;
  }
}
