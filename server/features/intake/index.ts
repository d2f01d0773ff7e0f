import { randomBytes } from 'node:crypto';
import type { Effect } from '@domain/sync/Effect';
import type { Feature } from '@server/Context';
import { leadOf } from '../accounts/caller';
import { writeTeam } from '../sync/writeTeam';
import { alertLeadsJob } from './alertLeadsJob';
import { inquiryPages, intakeRoutes } from './publicRoutes';

const newKey = () => randomBytes(16).toString('hex');

const giveFirstKey: Effect = ({ type, op, after }, deed) => {
  if (type === 'team' && op === 'update' && after.intakeEnabled && !after.intakeKey) {
    deed.update('team', after.id, { intakeKey: newKey() });
  }
};

export const intake: Feature = {
  effects: [giveFirstKey],
  jobs: [alertLeadsJob],
  publicRoutes: intakeRoutes,
  pages: inquiryPages,
  routes(api, context) {
    api.post('/teams/intake-key', async (request) => {
      const { id, teamId } = leadOf(request);
      const intakeKey = newKey();
      await writeTeam(context, teamId, (transaction) =>
        transaction.act(id, (deed) => deed.update('team', teamId, { intakeKey })),
      );
      return { intakeKey };
    });
  },
};
