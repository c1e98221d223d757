import { defineConfig } from 'vitest/config';

const needServices = '**/*.services.test.ts';

export default defineConfig(({ mode }) => ({
  test: {
    include:
      mode === 'services'
        ? [`apps/server/${needServices}`]
        : ['packages/**/*.test.ts', 'apps/server/**/*.test.ts'],
    exclude: ['**/node_modules/**', ...(mode === 'services' ? [] : [needServices])],
    globalSetup: 'apps/server/test/template-store.ts',
    env: { AWS_EC2_METADATA_DISABLED: 'true' },
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
}));
