import { resolve } from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@': resolve('src'), '@domain': resolve('domain'), '@server': resolve('server') },
  },
  test: {
    include: ['test/{build,domain,server,sync}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file has a database and a pool of its own, and PostgreSQL allows 100 connections.
    maxWorkers: 3,
  },
});
