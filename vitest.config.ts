import { defineConfig } from 'vitest/config';

const postgresUrl = process.env.TEST_DATABASE_URL;
const common = { testTimeout: 120_000, hookTimeout: 120_000 };
const backend = { ...common, include: ['backend/test/**/*.test.ts'] };

export default defineConfig({
  test: {
    projects: [
      { test: { ...common, name: 'shared', include: ['shared/test/**/*.test.ts'] } },
      { test: { ...backend, name: 'backend' } },
      ...(postgresUrl
        ? [
            {
              test: {
                ...backend,
                name: 'backend-postgres',
                // Tests under unit/ touch no database.
                exclude: ['backend/test/**/unit/**'],
                env: { POSTGRES_UNDER_TEST: postgresUrl },
              },
            },
          ]
        : []),
    ],
  },
});
