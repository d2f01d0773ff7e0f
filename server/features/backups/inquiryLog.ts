import type { Inquiry } from '@domain/intake/inquiry';
import { takeAgain } from '@domain/intake/takeInquiry';
import type { CustomerRequest } from '@domain/records/request';
import { Deed } from '@domain/sync/Deed';
import type { Context } from '@server/Context';
import { enqueue, type Job } from '@server/jobs/Job';
import { sealerFor } from '@server/sealing';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import type { TeamTransaction } from '../sync/writeTeam';
import { writeUnlessErased } from '../teams/writeUnlessErased';
import { inquiryLogPath, listInquiryLogs } from './backupFiles';
import { appendLines, readLines } from './jsonLines';
import type { LogEntry } from './revocationLog';

interface Arrival {
  inquiry: Inquiry;
  request: CustomerRequest;
}

const arrivals = sealerFor<Arrival>('logged inquiries');

/** No device can send a web inquiry again after a restore, so a copy is kept beside the backups. */
export async function logInquiry({ context, db }: TeamTransaction, arrival: Arrival) {
  const sealed = arrivals.seal(context, arrival);
  await enqueue(db, appendInquiryJob, [{ payload: { sealed } }]);
}

export const appendInquiryJob: Job<{ sealed: string }> = {
  name: 'appendInquiry',
  run: ({ settings, clock }, { sealed }) =>
    appendLines(inquiryLogPath(settings.backupDir, clock()), [sealed]),
};

/** Takes again the logged inquiries that the database lacks, except those that were erased. */
export async function replayInquiries(
  context: Context,
  folders: readonly string[],
  revocations: readonly LogEntry[],
) {
  const erased = new Set(
    revocations.flatMap(({ revocation }) =>
      revocation.kind === 'records' ? revocation.ids.request : [],
    ),
  );
  const kept: Arrival[] = [];
  const logs = (await Promise.all(folders.map(listInquiryLogs))).flat();
  for (const sealed of await readLines(logs.map(({ path }) => path))) {
    const arrival = arrivals.open(context, String(sealed));
    if (arrival && !erased.has(arrival.request.id)) kept.push(arrival);
  }

  const byTeam = groupBy(sortBy(kept, 'request.createdAt'), 'request.teamId');
  for (const [teamId, itsArrivals] of Object.entries(byTeam)) {
    await writeUnlessErased(context, teamId, (transaction) =>
      transaction.edit((workspace) => {
        for (const { inquiry, request } of itsArrivals) {
          const cause = { id: request.id, actorId: null, at: request.createdAt };
          takeAgain(new Deed(workspace, cause), inquiry, request);
        }
      }),
    );
  }
}
