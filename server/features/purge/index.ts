import type { Feature } from '@server/Context';
import { enqueue, type Job } from '@server/jobs/Job';
import { purgeDeleted } from './purgeDeleted';
import { trimRemovals } from './trimRemovals';

const purgeTeamJob: Job<{ teamId: string }> = {
  name: 'purgeTeam',
  async run(context, { teamId }) {
    await purgeDeleted(context, teamId);
    await trimRemovals(context, teamId);
  },
};

/** One job for each team, so that a fault in one holds up no other. */
export const dailyPurgeJob: Job<void> = {
  name: 'dailyPurge',
  schedule: '20 3 * * *',
  async run({ db }) {
    const teams = await db.selectFrom('teamCounters').select('teamId').execute();
    await enqueue(
      db,
      purgeTeamJob,
      teams.map((payload) => ({ payload, key: payload.teamId, maxAttempts: 5 })),
    );
  },
};

export const purge: Feature = { jobs: [dailyPurgeJob, purgeTeamJob] };
