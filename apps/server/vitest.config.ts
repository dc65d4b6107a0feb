import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/__tests__/*.test.ts'],
    testTimeout: 60_000,
    globalSetup: 'src/test-utils/buildFirst.ts',
    coverage: {
      // cli.ts runs only in processes of its own, which are not measured.
      include: ['src/*/**'],
      exclude: ['**/test-utils/**', '**/__tests__/**'],
      reporter: ['text-summary'],
      thresholds: {
        lines: 95,
        'src/application/**': { lines: 97, branches: 90 },
        'src/db/**': { lines: 95 },
      },
    },
  },
});
