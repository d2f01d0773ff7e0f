import { eraseCustomer } from '@domain/erasure/eraseCustomer';
import { successionOf } from '@domain/erasure/succession';
import { deleteMyDataBody } from '@domain/erasure/terms';
import { id } from '@domain/fields';
import { Refusal } from '@domain/Refusal';
import type { Context, Feature } from '@server/Context';
import { z } from 'zod';
import { memberOf, type Caller } from '../accounts/caller';
import { requireCode, requirePassword } from '../accounts/proveIdentity';
import { readTeam } from '../sync/writeTeam';
import { writeAsLead } from '../teams/writeAsLead';
import { deleteAccountPage } from './deleteAccountPage';
import { eraseAccount } from './eraseAccount';
import { gatherMyData } from './gatherMyData';
import { previewErasure } from './previewErasure';

export const erasure: Feature = {
  routes(api, context) {
    api.get('/me/data', ({ caller }) => gatherMyData(context, caller));

    api.get('/me/delete/preview', (request) => previewErasure(context, memberOf(request)));

    api.post('/me/delete', { schema: { body: deleteMyDataBody } }, async (request) => {
      const { caller, body } = request;
      const successorId = body.successorId ?? undefined;
      // First, as a right code is used up.
      await requireSuccessor(context, caller, successorId);
      if (body.code) await requireCode(context, request, body.code);
      else await requirePassword(context, request, body.password ?? '', 'password');
      await eraseAccount(context, { userId: caller.accountId, successorId });
      return {};
    });

    api.post('/customers/:id/erase', { schema: { params: z.object({ id }) } }, async (request) => {
      await writeAsLead(context, request, (transaction, leadId) =>
        transaction.act(leadId, (deed) => eraseCustomer(deed, request.params.id)),
      );
      return {};
    });
  },

  pages(site, { settings }) {
    site.get('/delete-account', (_request, reply) =>
      reply.type('text/html; charset=utf-8').send(deleteAccountPage(settings.appUrl)),
    );
  },
};

async function requireSuccessor({ db }: Context, { user }: Caller, successorId?: string) {
  const { teamId } = user;
  if (!teamId) return;
  const { needsSuccessor, heir } = await readTeam(db, teamId, (records) =>
    successionOf(records, { id: user.id, teamId }, successorId),
  );
  if (needsSuccessor && heir?.id !== successorId)
    throw new Refusal('invalid', 'Choose who will lead the team', 'successorId');
}
