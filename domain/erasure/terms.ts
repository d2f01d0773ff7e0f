import { z } from 'zod';
import { givenPassword, mailedCode } from '../accounts';
import { id } from '../fields';
import type { RecordType } from '../records';

/** How long a backup is kept, and so how long what was erased lasts in one. */
export const BACKUP_DAYS = 30;

export interface LastBackup {
  at: string | null;
}

export const deleteMyDataBody = z
  .object({
    password: givenPassword.optional(),
    code: mailedCode.optional(),
    successorId: id.nullish(),
  })
  .refine(({ password, code }) => password ?? code, 'Give your password or a code');

export type RecordCounts = Partial<Record<RecordType, number>>;

/** What deleting their data would do in the user's team. */
export interface ErasurePreview {
  erased: RecordCounts;
  passedOn: RecordCounts;
  /** They are its only member. */
  erasesTeam: boolean;
  /** They are the last lead of a team with members. */
  needsSuccessor: boolean;
}
