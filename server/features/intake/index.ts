import type { Feature } from '@server/Context';
import { writeAsLead } from '../teams/writeAsLead';
import { alertLeadsJob } from './alertLeadsJob';
import { giveFirstKey, replaceIntakeKey } from './intakeKey';
import { inquiryPages, intakeRoutes } from './publicRoutes';

export const intake: Feature = {
  effects: [giveFirstKey],
  jobs: [alertLeadsJob],
  publicRoutes: intakeRoutes,
  pages: inquiryPages,
  routes(api, context) {
    api.post('/teams/intake-key', (request) => writeAsLead(context, request, replaceIntakeKey));
  },
};
