import { randomUUID } from 'node:crypto';
import { applyChange } from '@domain/sync/applyChange';
import { DAY } from '@domain/time';
import type { Context } from '@server/Context';
import { callerFromToken } from '@server/features/accounts/caller';
import { hashPassword } from '@server/features/accounts/passwords';
import { startSession } from '@server/features/accounts/sessions';
import { writeTeam } from '@server/features/sync/writeTeam';
import { createTeam, joinTeam } from '@server/features/teams/enterTeam';
import { sql } from 'kysely';
import attempt from 'lodash/attempt.js';
import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import { Dice } from '../Dice';
import { CHAPTERS } from './chapters';
import { settleInboxes } from './settleInboxes';
import type { OfficeSize } from './sizes';
import { loginOf, SAMPLE_PASSWORD, staffName } from './staff';
import { Story } from './Story';
import { uploadDrawings } from './uploadDrawings';

const TEAM = {
  name: 'Harbour & Hill Estates',
  country: 'GB',
  currency: 'GBP',
  timeZone: 'Europe/London',
};

interface Plan {
  size: OfficeSize;
  seed: number;
  /** Of the members' addresses, for more than one office in a database. */
  domain?: string;
}

/** Builds an office through the product's own rules, so its history and scores are real ones. */
export async function seedOffice(context: Context, plan: Plan) {
  const now = context.clock().getTime();
  const dice = new Dice(plan.seed);
  const opening = new Date(now - (plan.size.days + 1) * DAY);
  const { teamId, leadId, memberIds } = await hireStaff({ ...context, clock: () => opening }, plan);

  const story = new Story(dice, plan.size, teamId, leadId, memberIds, now);
  for (const tell of CHAPTERS) tell(story);

  for (const [index, deeds] of chunk(sortBy(story.deeds, 'change.at'), 2000).entries()) {
    await writeTeam(context, teamId, (transaction) =>
      transaction.edit(
        (workspace) => {
          const faults = deeds.map(({ actorId: id, change }) =>
            attempt(
              applyChange,
              { ...workspace, now: change.at },
              { id, teamId, role: id === leadId ? 'lead' : 'agent' },
              change,
            ),
          );
          // Thrown only now, so that one run finds all the records that are yet to load.
          const fault = faults.find(Boolean);
          if (fault) throw fault;
        },
        (records) => deeds.forEach(({ change }) => records.get(change.type, change.recordId)),
      ),
    );
    // Years pass in seconds here, too fast for PostgreSQL to notice its tables growing.
    if (Number.isInteger(Math.log2(index))) await sql`analyze`.execute(context.db);
  }
  await settleInboxes(context, story);
  await uploadDrawings(context, story);
  return story;
}

async function hireStaff(context: Context, { size, domain }: Plan) {
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  const createdAt = context.clock();

  async function hire(index: number) {
    const id = randomUUID();
    const account = {
      id,
      name: staffName(index),
      email: loginOf(index, domain),
      passwordHash,
      createdAt,
      emailConfirmedAt: createdAt,
    };
    await context.db.insertInto('accounts').values(account).execute();
    return callerFromToken(context, (await startSession(context, id)).accessToken);
  }

  const { team, user: lead } = await createTeam(context, await hire(0), TEAM);
  const memberIds = [lead.id];
  while (memberIds.length < size.members) {
    const { user } = await joinTeam(context, await hire(memberIds.length), {
      inviteCode: team.inviteCode ?? '',
    });
    memberIds.push(user.id);
  }
  return { teamId: team.id, leadId: lead.id, memberIds };
}
