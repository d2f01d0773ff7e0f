import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

// PostgreSQL keeps each one in every connection's memory.
const MAX_PREPARED = 300;
const MAX_COUNTED = 2000;
const USES_BEFORE_PREPARING = 3;

// A plan that suits a few ids may be ruinous for thousands.
const isBulk = (value: unknown) => Array.isArray(value) && value.length > 50;

let lastNumber = 0;

/** Prepares the statements that recur, since planning a small one costs more than running it. */
export function preparing(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const uses = new Map<string, number>();

  function nameFor(text: string) {
    if (names.has(text) || names.size === MAX_PREPARED) return names.get(text);
    if (uses.size === MAX_COUNTED) uses.clear();
    uses.set(text, (uses.get(text) ?? 0) + 1);
    if (uses.get(text) === USES_BEFORE_PREPARING) names.set(text, `statement${++lastNumber}`);
    return names.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown => {
        const name = values.length > 0 && !values.some(isBulk) ? nameFor(text) : undefined;
        return client.query({ name, text, values });
      };
      return { query, release: () => client.release() } as PostgresPoolClient;
    },
  };
}
