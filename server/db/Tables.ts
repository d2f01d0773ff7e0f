import type { Role } from '@domain/records/user';
import type { RefusalReason } from '@domain/sync/wire';
import type { Generated } from 'kysely';

/**
 * The tables, and the columns of record tables, that are queried by name. Records themselves are
 * read and written through `writeTeam`. A feature adds its own tables by augmenting this.
 */
export interface Tables {
  accounts: {
    id: string;
    email: string;
    name: string;
    passwordHash: string | null;
    emailConfirmedAt: Date | null;
    teamId: string | null;
    /** When they were last removed from a team. */
    removedAt: Date | null;
    /** Part of each cursor: a new one makes the user's devices fetch a fresh copy. */
    syncEpoch: Generated<string>;
    createdAt: Date;
  };
  erasedAccounts: { id: string };
  sessions: {
    id: string;
    accountId: string;
    generation: Generated<number>;
    userAgent: string;
    createdAt: Date;
    refreshedAt: Date;
    expiresAt: Date;
  };
  mailedCodes: { email: string; nonce: string; tries: number; expiresAt: Date };
  teamCounters: {
    teamId: string;
    version: Generated<number>;
    /** The last version given to each record type, and to `removals`. */
    latest: Generated<Record<string, number>>;
    /** Removals up to this version are no longer kept. */
    removalsFrom: Generated<number>;
  };
  changeReceipts: { teamId: string; id: string; refusal: RefusalReason | null };
  removals: {
    teamId: string;
    version: number;
    type: string;
    recordId: string;
    audience: string[] | null;
    removedAt: Date;
  };
  teams: {
    id: string;
    name: string;
    inviteCode: string;
    intakeKey: string | null;
    intakeEnabled: boolean;
  };
  users: { teamId: string; id: string; name: string; role: Role; deletedAt: Date | null };
}
