import * as fc from 'fast-check';
import { runScenario } from './runScenario';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 10);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const DAY_MS = 86_400_000;
const TIMEOUT_PER_RUN_MS = 60_000;

const createStep = (type, weight, parameters) => ({
  weight,
  arbitrary: fc.record(
    { type: fc.constant(type), deviceIndex: fc.nat(1), ...parameters },
    { noNullPrototype: true },
  ),
});

// Few indexes and fields, so that the two devices often edit the same one.
const itemIndex = fc.nat(2);

const step = fc.oneof(
  createStep('updateItem', 8, { itemIndex, field: fc.constantFrom('note', 'price') }),
  createStep('updateRegistry', 2, { field: fc.constantFrom('title', 'welcome') }),
  createStep('createItem', 2),
  createStep('deleteItem', 1, { itemIndex }),
  createStep('moveItemToEnd', 2, { itemIndex }),
  createStep('setConnection', 5, {
    connection: fc.constantFrom('online', 'offline', 'lostWriteResponses', 'captivePortal'),
  }),
  createStep('restart', 2),
  createStep('startRefresh', 1),
  createStep('refresh', 2),
);

const clockSkewMs = fc.oneof(fc.constantFrom(-DAY_MS, DAY_MS), fc.integer({ min: -DAY_MS, max: DAY_MS }));

it(
  'converges two co-owners on the latest edit of each field, without duplicates or restored items',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.tuple(clockSkewMs, clockSkewMs),
        fc.array(step, { minLength: 5, maxLength: 30, size: 'max' }),
        runScenario,
      ),
      // Requests race, so a failure need not repeat and shrinking would be misleading.
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    ),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
