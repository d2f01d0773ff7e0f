import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { RECORD_TYPES } from '@domain/records';
import type { Context } from '@server/Context';
import type { Database } from '@server/db/connect';
import { enqueue, type Job } from '@server/jobs/Job';
import { sealerFor } from '@server/sealing';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { appendLines, readLines } from './jsonLines';

declare module '@server/db/Tables' {
  interface Tables {
    appliedRevocations: { id: string };
  }
}

const id = z.guid();

/** The key that replaced another is logged too, as a website or a calendar may be using it. */
export const loggedKeys = sealerFor<string | null>('logged keys');

/** Something taken away that a restore must not give back. The log is not encrypted. */
const revocation = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('records'),
    teamId: id,
    ids: z.partialRecord(z.enum(RECORD_TYPES), z.array(id)),
  }),
  z.object({ kind: z.literal('member'), teamId: id, userId: id, successorId: id.optional() }),
  z.object({ kind: z.literal('leadRole'), teamId: id, userId: id }),
  z.object({ kind: z.literal('account'), userId: id, successorId: id.optional() }),
  z.object({ kind: z.literal('password'), userId: id }),
  z.object({ kind: z.literal('inviteCode'), teamId: id }),
  z.object({ kind: z.literal('intakeKey'), teamId: id, sealedKey: z.string() }),
  z.object({ kind: z.literal('calendarFeed'), teamId: id, userId: id, sealedKey: z.string() }),
  z.object({ kind: z.literal('team'), teamId: id }),
]);
export type Revocation = z.infer<typeof revocation>;

const logEntry = z.object({ id, at: z.iso.datetime(), revocation });
export type LogEntry = z.infer<typeof logEntry>;

export const revocationLogIn = (folder: string) => resolve(folder, 'revocations.log');

/** A job writes the line, so the log holds exactly what was committed. */
export async function logRevocation({ clock }: Context, db: Database, what: Revocation) {
  const payload = { id: randomUUID(), at: clock().toISOString(), revocation: what };
  await db.insertInto('appliedRevocations').values({ id: payload.id }).execute();
  // Dated long ago, it goes ahead of every other waiting job.
  await enqueue(db, appendRevocationJob, [{ payload, runAt: new Date(0) }]);
}

export const appendRevocationJob: Job<LogEntry> = {
  name: 'appendRevocation',
  run: ({ settings }, entry) => appendLines(revocationLogIn(settings.backupDir), [entry]),
};

/** The entries of the logs in these folders, oldest first. Nothing if there is no log. */
export async function readRevocations(folders: readonly string[]) {
  const files = folders.map(revocationLogIn).filter(existsSync);
  if (files.length === 0) return undefined;
  const entries = (await readLines(files)).map((line) => logEntry.parse(line));
  return sortBy(uniqBy(entries, 'id'), 'at');
}
