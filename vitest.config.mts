import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const serverOptions = {
  globalSetup: ['apps/server/test/globalSetup.ts'],
  setupFiles: ['packages/domain/test/setup.ts', 'apps/server/test/testServer.ts'],
  testTimeout: 30_000,
  hookTimeout: 30_000,
};

export default defineConfig({
  test: {
    // Each worker runs a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        test: {
          name: 'domain',
          include: ['packages/domain/**/*.test.ts'],
          setupFiles: ['packages/domain/test/setup.ts'],
        },
      },
      {
        test: { ...serverOptions, name: 'server', include: ['apps/server/{src,dev}/**/*.test.ts'] },
      },
      {
        test: {
          ...serverOptions,
          name: 'conformance',
          include: ['apps/server/test/conformance/*.test.ts'],
        },
      },
      {
        test: {
          name: 'browser',
          include: ['apps/mobile/test/browser/*.test.ts'],
          testTimeout: 240_000,
          hookTimeout: 30_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      { test: { name: 'bundles', include: ['apps/mobile/test/bundles/*.test.ts'] } },
    ],
  },
});
