import type { Context, Services } from './Context';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import { FEATURES } from './features';
import { deriveKeys } from './keys';

/** Connects and migrates. End it with `context.db.destroy()`. */
export async function openContext(services: Services): Promise<Context> {
  const { databaseUrl, secret } = services.settings;
  const db = connect(databaseUrl);
  await migrate(db, databaseUrl);
  return { ...services, db, keyFor: deriveKeys(secret), features: FEATURES };
}
