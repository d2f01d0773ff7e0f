import { sendAlert } from '@domain/alerts/sendAlert';
import { leadIdsOf } from '@domain/records/user';
import type { Deed } from '@domain/sync/Deed';
import type { Job } from '@server/jobs/Job';
import { writeUnlessErased } from '../teams/writeUnlessErased';

/** Runs when the team's response time has passed since an inquiry came in. */
export const alertLeadsJob: Job<{ teamId: string; requestId: string }> = {
  name: 'alertLeadsToWaitingRequest',
  run: (context, { teamId, requestId }) =>
    writeUnlessErased(context, teamId, (transaction) =>
      transaction.act(null, (deed) => alertIfStillNew(deed, requestId)),
    ),
};

function alertIfStillNew(deed: Deed, requestId: string) {
  const { records, teamId } = deed;
  const request = records.get('request', requestId);
  const wasTold = records
    .where('notification', 'requestId', requestId)
    .some(({ kind }) => kind === 'request_waiting');
  if (request?.status !== 'new' || request.deletedAt || wasTold) return;

  sendAlert(deed, leadIdsOf(records, teamId), {
    kind: 'request_waiting',
    title: 'An inquiry is still waiting',
    body: `${deed.require('customer', request.customerId).name} has not been contacted yet`,
    path: `/requests/${requestId}`,
    requestId,
  });
}
