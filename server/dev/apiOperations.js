import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { API_SPEC_PATH, SCHEMAS } from '../src/common/apiSpec.js';

const { paths } = parse(readFileSync(API_SPEC_PATH, 'utf8'));

/** Each operation of `openapi.yaml`, with its lowercase `method`, its `path` template, and both as `route`. */
export const listOperations = () =>
  Object.entries(paths).flatMap(([path, { parameters, ...operations }]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method,
      path,
      route: `${method.toUpperCase()} ${path}`,
    })),
  );

export const resolveSchema = (schema) => (schema.$ref ? SCHEMAS[schema.$ref.split('/').at(-1)] : schema);
