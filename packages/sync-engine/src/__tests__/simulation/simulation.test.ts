import fc from 'fast-check';
import { test } from 'vitest';

import { history } from './history';
import { simulateHistory } from './simulateHistory';

const numRuns = Number(process.env.SIMULATION_COUNT ?? 500);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

test(`${numRuns} random histories keep every invariant`, { timeout: 0 }, async () => {
  await fc.assert(fc.asyncProperty(history, simulateHistory), { numRuns, seed });
});
