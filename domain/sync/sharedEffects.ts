import { mergeCustomers } from '../duplicates/mergeCustomers';
import { APPOINTMENT_EFFECTS } from '../appointments/appointmentEffects';
import { writeNoteHistory, writeRequestHistory } from '../history/writeHistory';
import { listImageIds } from '../listings/photos';
import { unlinkDeletedProject } from '../listings/unlinkDeletedProject';
import { stampFirstAnswer, writeAnswerHistory } from '../questions/answerEffects';
import { moveOnceReached } from '../requests/calls';
import type { Effect } from './Effect';

/** Run by the server, and by a device so that a queued change shows whole at once. */
export const SHARED_EFFECTS: readonly Effect[] = [
  writeRequestHistory,
  writeNoteHistory,
  moveOnceReached,
  mergeCustomers,
  stampFirstAnswer,
  writeAnswerHistory,
  ...APPOINTMENT_EFFECTS,
  listImageIds,
  unlinkDeletedProject,
];
