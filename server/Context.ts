import type { Write } from '@domain/store/Draft';
import type { Effect } from '@domain/sync/Effect';
import type { Database } from './db/connect';
import type { Signals } from './db/signals';
import type { TeamTransaction } from './features/sync/writeTeam';
import type { Api } from './http/Api';
import type { Job } from './jobs/Job';
import type { KeyFor } from './keys';
import type { FileStore } from './services/fileStore';
import type { GoogleEndpoints } from './services/google/oauth';
import type { Mailer } from './services/mailer';
import type { Settings } from './settings';

/** What an entry point hands to the server. */
export interface Services {
  settings: Settings;
  clock: () => Date;
  googleEndpoints: GoogleEndpoints;
  mailer: Mailer;
  files: FileStore;
}

export interface Context extends Services {
  db: Database;
  keyFor: KeyFor;
  features: readonly Feature[];
}

export interface Feature {
  /** Calls that need no sign-in. */
  publicRoutes?(api: Api, context: Context, signals: Signals): void | Promise<void>;
  /** Calls for which `request.caller` is set. */
  routes?(api: Api, context: Context): void | Promise<void>;
  /** Pages served outside `/api`, with no sign-in. */
  pages?(site: Api, context: Context): void | Promise<void>;
  jobs?: readonly Job[];
  /** Effects that only the server runs. */
  effects?: readonly Effect[];
  /** Runs once records are saved, in their transaction: the place to enqueue jobs. */
  afterSave?(transaction: TeamTransaction, writes: readonly Write[]): Promise<void>;
}
