import { randomUUID } from 'node:crypto';
import { edits } from '@domain/sync/edits';
import { hashPassword } from '@server/features/accounts/passwords';
import { startSession } from '@server/features/accounts/sessions';
import once from 'lodash/once.js';
import { fileForm } from '../../support/fileForm';
import { newAddress, PASSWORD, Person, TEAM } from '../../support/Person';
import { plainPhoto } from '../../support/photos';
import { RECORDS } from './recordTable';

const passwordHash = once(() => hashPassword(PASSWORD));

async function addAccount(server, name) {
  const { context } = server;
  const account = { id: randomUUID(), name, email: newAddress(name), createdAt: context.clock() };
  await context.db
    .insertInto('accounts')
    .values({ ...account, passwordHash: await passwordHash() })
    .execute();
  return new Person(server, await startSession(context, account.id));
}

/** One record of each type that devices make, by the assignee where an agent may. */
async function furnish(team, { lead, assignee = lead, shared = lead }) {
  const ids = { team: team.id, user: assignee.id };
  for (const [type, { fields, creates }] of Object.entries(RECORDS)) {
    if (creates.length === 0) continue;
    ids[type] = await (creates.includes('assignee') ? assignee : lead).create(type, fields(ids));
  }
  await lead.apply(edits.add('request', ids.request, { sharedWith: [shared.id] }));
  // It alerts the assignee.
  await lead.create('note', RECORDS.note.fields(ids));
  const { records } = await assignee.pull();
  for (const type of Object.keys(RECORDS)) ids[type] ??= records[type]?.[0].id;
  return ids;
}

/** A team, another team, and every kind of caller, the least entitled first. */
export async function assembleCast(server) {
  const callers = { nobody: new Person(server, { accessToken: '' }) };
  for (const kind of ['removed', 'outsider', 'colleague', 'shared', 'assignee', 'lead'])
    callers[kind] = await addAccount(server, kind);
  const { removed, outsider, colleague, shared, assignee, lead } = callers;

  const { team } = await lead.ok('/teams', TEAM);
  for (const agent of [removed, colleague, shared, assignee])
    await agent.ok('/teams/join', { inviteCode: team.inviteCode });
  const ids = await furnish(team, callers);
  await lead.apply(
    edits.add('request', ids.request, { sharedWith: [removed.id] }),
    edits.update('team', team.id, { intakeEnabled: true }),
  );
  await lead.ok(`/members/${removed.id}/remove`, { successorId: lead.id });
  const otherTeam = (await outsider.ok('/teams', TEAM)).team;

  return {
    ...callers,
    callers,
    ids,
    foreignIds: once(() => furnish(otherTeam, { lead: outsider })),
    uploadedImage: once(async () => {
      await assignee.ok(`/images/${ids.image}`, fileForm(await plainPhoto()));
      return ids.image;
    }),
    readTeam: () =>
      server.context.db
        .selectFrom('teams')
        .innerJoin('teamCounters', 'teamCounters.teamId', 'teams.id')
        .select(['inviteCode', 'intakeKey', 'teamCounters.version'])
        .where('teams.id', '=', team.id)
        .executeTakeFirst(),
  };
}
