import { PATHS, SCHEMAS } from '../src/common/apiSpec.js';

/** Each operation of `openapi.yaml`, with its lowercase `method`, its `path` template, and both as `route`. */
export const listOperations = () =>
  Object.entries(PATHS).flatMap(([path, { parameters, ...operations }]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method,
      path,
      route: `${method.toUpperCase()} ${path}`,
    })),
  );

export const resolveSchema = (schema) => (schema.$ref ? SCHEMAS[schema.$ref.split('/').at(-1)] : schema);
