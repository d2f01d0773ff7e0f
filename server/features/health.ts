import { sql } from 'kysely';
import type { Feature } from '../Context';
import { HttpError } from '../http/errors';

export const health: Feature = {
  publicRoutes(api, { db }) {
    api.get('/health', async () => {
      await sql`select`.execute(db).catch(() => {
        throw new HttpError(503, 'database_down', 'The database does not answer');
      });
      return { status: 'ok' };
    });
  },
};
