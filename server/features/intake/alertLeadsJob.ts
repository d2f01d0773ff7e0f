import { isLead } from '@domain/access';
import { sendAlert } from '@domain/alerts/sendAlert';
import { membersOf } from '@domain/records/user';
import type { Deed } from '@domain/sync/Deed';
import type { Job } from '@server/jobs/Job';
import { readTeam, writeTeam } from '../sync/writeTeam';

/** Runs when the team's response time has passed since an inquiry came in. */
export const alertLeadsJob: Job<{ teamId: string; requestId: string }> = {
  name: 'alert_leads_to_waiting_request',
  async run(context, { teamId, requestId }) {
    // The whole team may have been erased since.
    if (!(await readTeam(context.db, teamId, (records) => records.get('request', requestId))))
      return;
    await writeTeam(context, teamId, (transaction) =>
      transaction.act(null, (deed) => alertIfStillNew(deed, requestId)),
    );
  },
};

function alertIfStillNew(deed: Deed, requestId: string) {
  const { records, teamId } = deed;
  const request = records.get('request', requestId);
  const wasTold = records
    .where('notification', 'requestId', requestId)
    .some(({ kind }) => kind === 'request_waiting');
  if (request?.status !== 'new' || request.deletedAt || wasTold) return;

  sendAlert(
    deed,
    membersOf(records, teamId)
      .filter(isLead)
      .map(({ id }) => id),
    {
      kind: 'request_waiting',
      title: 'An inquiry is still waiting',
      body: `${deed.require('customer', request.customerId).name} has not been contacted yet`,
      path: `/requests/${requestId}`,
      requestId,
    },
  );
}
