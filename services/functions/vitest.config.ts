import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts'],
    // All files share the emulators and the OAuth provider's port.
    fileParallelism: false,
    // The first call of each function starts its runtime process.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
