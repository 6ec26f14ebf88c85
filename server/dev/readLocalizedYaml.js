import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

/** Parses a YAML file, replacing each `{ en, fr }` mapping with its text for `locale`. */
export const readLocalizedYaml = (path, locale) =>
  parse(readFileSync(path, 'utf8'), (_key, value) => value?.[locale] ?? value);
