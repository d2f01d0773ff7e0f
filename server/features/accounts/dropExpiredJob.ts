import type { Job } from '@server/jobs/Job';

export const dropExpiredJob: Job = {
  name: 'dropExpired',
  schedule: '47 * * * *',
  async run({ db, clock }) {
    await db.deleteFrom('sessions').where('expiresAt', '<', clock()).execute();
    await db.deleteFrom('mailedCodes').where('expiresAt', '<', clock()).execute();
    await db.deleteFrom('rateLimits').where('resetsAt', '<', clock()).execute();
  },
};
