import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

export const API_SPEC_PATH = `${import.meta.dirname}/../../openapi.yaml`;

const apiSpec = parse(readFileSync(API_SPEC_PATH, 'utf8'));

/** Limits and schemas are declared once, in `openapi.yaml`, for the server and the app. */
export const LIMITS = apiSpec['x-limits'];
export const SCHEMAS = apiSpec.components.schemas;

export const ID_PATTERN = new RegExp(SCHEMAS.Id.pattern);
