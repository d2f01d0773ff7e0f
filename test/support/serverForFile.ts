import { afterAll, afterEach } from 'vitest';
import { startServer } from './server';

/** One server for a test file. Tests keep apart by each making its own team. */
export async function serverForFile(options = {}) {
  const server = await startServer(options);
  afterEach(() => void server.resetClock());
  afterAll(() => server.stop());
  return server;
}
