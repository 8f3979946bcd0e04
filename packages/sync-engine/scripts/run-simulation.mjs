// Usage: npm run test:simulation -- [count] [seed]
import { randomInt } from 'node:crypto';

import { startVitest } from 'vitest/node';

const [count = '10000', seed = String(randomInt(2 ** 31))] = process.argv.slice(2);
if (!/^[1-9]\d*$/.test(count) || !/^-?\d+$/.test(seed)) {
  console.error(`Expected a positive count and an integer seed, got "${count}" and "${seed}".`);
  process.exit(2);
}

console.log(`Simulating ${count} histories with seed ${seed}.`);
await startVitest('test', ['simulation.test'], {
  watch: false,
  env: { SIMULATION_COUNT: count, SIMULATION_SEED: seed },
});
