import { defineConfig } from 'vitest/config';

// `--mode postgres` runs the same tests on a throwaway PostgreSQL, and those that need one.
export default defineConfig(({ mode }) => ({
  test: {
    include: [
      mode === 'fixture' ? 'src/test-utils/recordFixture.ts' : 'src/**/__tests__/**/*.test.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    globalSetup: [
      'src/test-utils/buildFirst.ts',
      ...(mode === 'postgres' ? ['src/test-utils/startPostgres.ts'] : []),
    ],
    coverage: {
      // cli.ts and the worker run only in processes and threads of their own, which are not measured.
      include: ['src/*/**/*.ts'],
      // Measured on SQLite, the run that every machine can make.
      exclude: ['**/test-utils/**', '**/__tests__/**', '**/*[pP]ostgres*', '**/*[pP]eer*'],
      reporter: ['text-summary'],
      thresholds: {
        lines: 95,
        'src/application/**': { lines: 97, branches: 90 },
        'src/db/**': { lines: 95 },
      },
    },
  },
}));
