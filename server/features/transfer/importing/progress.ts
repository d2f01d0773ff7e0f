import { oneAtATime } from '@domain/oneAtATime';
import type { Database } from '@server/db/connect';

interface ImportKey {
  teamId: string;
  id: string;
}

declare module '@server/db/Tables' {
  interface Tables {
    importProgress: ImportKey & { share: number };
  }
}

/** Lets `work` report the share that it has done, without ever waiting or failing for it. */
export async function withProgress(
  db: Database,
  key: ImportKey,
  work: (report: (share: number) => void) => Promise<void>,
) {
  let share: number | undefined;
  const publish = oneAtATime(async () => {
    const query =
      share === undefined
        ? db.deleteFrom('importProgress').where((row) => row.and(key))
        : db
            .insertInto('importProgress')
            .values({ ...key, share })
            .onConflict((conflict) => conflict.columns(['teamId', 'id']).doUpdateSet({ share }));
    await Promise.allSettled([query.execute()]);
  });
  try {
    await work((done) => {
      share = done;
      void publish();
    });
  } finally {
    share = undefined;
    await publish();
  }
}

/** Null before the first rows are stored, and once it is over. */
export async function readProgress(db: Database, key: ImportKey) {
  const progress = await db
    .selectFrom('importProgress')
    .select('share')
    .where((row) => row.and(key))
    .executeTakeFirst();
  return progress ?? { share: null };
}
