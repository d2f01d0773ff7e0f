import { createTeamBody, joinTeamBody } from '@domain/accounts';
import type { Feature } from '@server/Context';
import { createTeam, joinTeam } from './enterTeam';

export const teams: Feature = {
  routes(api, context) {
    api.post('/teams', { schema: { body: createTeamBody } }, ({ caller, body }) =>
      createTeam(context, caller, body),
    );
    api.post('/teams/join', { schema: { body: joinTeamBody } }, ({ caller, body }) =>
      joinTeam(context, caller, body),
    );
  },
};
