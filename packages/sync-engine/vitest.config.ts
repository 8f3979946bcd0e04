import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Some tests repeat a run once for each of its I/O calls.
  test: { testTimeout: 120_000 },
});
