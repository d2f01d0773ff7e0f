import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { appendFile, mkdir, open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { RECORD_TYPES } from '@domain/records';
import type { Context } from '@server/Context';
import type { Database } from '@server/db/connect';
import { enqueue, type Job } from '@server/jobs/Job';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';

declare module '@server/db/Tables' {
  interface Tables {
    appliedRevocations: { id: string };
  }
}

const id = z.guid();

/** Something taken away that a restore must not give back. Ids only: the log is not encrypted. */
const revocation = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('records'),
    teamId: id,
    ids: z.partialRecord(z.enum(RECORD_TYPES), z.array(id)),
  }),
  z.object({ kind: z.literal('member'), teamId: id, userId: id, successorId: id.optional() }),
  z.object({ kind: z.literal('account'), userId: id, successorId: id.optional() }),
  z.object({ kind: z.literal('password'), userId: id }),
  z.object({ kind: z.literal('inviteCode'), teamId: id }),
  z.object({ kind: z.literal('team'), teamId: id }),
]);
export type Revocation = z.infer<typeof revocation>;

const logEntry = z.object({ id, at: z.iso.datetime(), revocation });
export type LogEntry = z.infer<typeof logEntry>;

const logIn = (folder: string) => resolve(folder, 'revocations.log');

/** A job writes the line, so the log holds exactly what was committed. */
export async function logRevocation({ clock }: Context, db: Database, what: Revocation) {
  const payload = { id: randomUUID(), at: clock().toISOString(), revocation: what };
  await db.insertInto('appliedRevocations').values({ id: payload.id }).execute();
  // Dated long ago, it goes ahead of every other waiting job.
  await enqueue(db, appendRevocationJob, [{ payload, runAt: new Date(0) }]);
}

export const appendRevocationJob: Job<LogEntry> = {
  name: 'append_revocation',
  // The break comes first, so that a line torn by a crash cannot spoil the next.
  run: ({ settings }, entry) => appendToLog(settings.backupDir, `\n${JSON.stringify(entry)}`),
};

/** Creates the log if there is none. */
export async function appendToLog(folder: string, text = '') {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await appendFile(logIn(folder), text, { mode: 0o600, flush: true });
}

/** The entries of the logs in these folders, oldest first. Nothing if there is no log. */
export async function readRevocations(folders: string[]) {
  const files = [...new Set(folders.map(logIn))].filter(existsSync);
  if (files.length === 0) return undefined;
  const entries: LogEntry[] = [];
  for (const file of files) {
    for await (const line of (await open(file)).readLines()) {
      try {
        entries.push(logEntry.parse(JSON.parse(line)));
      } catch (error) {
        // The job that tore a line was run again, and wrote it whole.
        if (!(error instanceof SyntaxError)) throw error;
      }
    }
  }
  return sortBy(uniqBy(entries, 'id'), 'at');
}
