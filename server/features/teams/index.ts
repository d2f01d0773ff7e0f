import { createTeamBody, joinTeamBody } from '@domain/accounts';
import { id } from '@domain/fields';
import { removeMemberBody } from '@domain/team/removal';
import type { Feature } from '@server/Context';
import { countFailure } from '@server/http/rateLimit';
import { z } from 'zod';
import { inviteLimits } from '../accounts/limits';
import { createTeam, joinTeam } from './enterTeam';
import { replaceInviteCode } from './inviteCode';
import { removeMember } from './removeMember';
import { writeAsLead } from './writeAsLead';

export const teams: Feature = {
  routes(api, context) {
    api.post('/teams', { schema: { body: createTeamBody } }, ({ caller, body }) =>
      createTeam(context, caller, body),
    );
    api.post('/teams/join', { schema: { body: joinTeamBody } }, (request) =>
      countFailure(context, inviteLimits(request), () =>
        joinTeam(context, request.caller, request.body),
      ),
    );
    api.post('/teams/invite-code', (request) => writeAsLead(context, request, replaceInviteCode));
    api.post(
      '/members/:id/remove',
      { schema: { params: z.object({ id }), body: removeMemberBody } },
      async (request) => {
        await writeAsLead(context, request, (transaction, actorId) =>
          removeMember(transaction, { actorId, memberId: request.params.id, ...request.body }),
        );
        return {};
      },
    );
  },
};
