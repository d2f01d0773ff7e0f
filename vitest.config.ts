import { resolve } from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@': resolve('src'), '@domain': resolve('domain'), '@server': resolve('server') },
  },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    // Each file has a database and a pool of its own, and PostgreSQL allows 100 connections.
    maxWorkers: 3,
    projects: [
      {
        extends: true,
        // The server keeps its state in its context, so a worker need load its code only once.
        test: { name: 'server', include: ['test/server/**/*.test.ts'], isolate: false },
      },
      {
        extends: true,
        test: { name: 'app', include: ['test/{build,domain,sync}/**/*.test.ts'] },
      },
    ],
  },
});
