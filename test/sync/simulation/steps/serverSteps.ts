import assert from 'node:assert/strict';
import { DAY } from '@domain/time';
import { endSessions, startSession } from '@server/features/accounts/sessions';
import { eraseAccount } from '@server/features/erasure/eraseAccount';
import { purgeDeleted } from '@server/features/purge/purgeDeleted';
import { trimRemovals } from '@server/features/purge/trimRemovals';
import difference from 'lodash/difference.js';
import { readTruth } from '../truth';

const WRITING_JOBS = ['remindOfAppointment', 'alertToMatches'];

const TAKE_DUE_JOBS = `
  select task_identifier as name, taken.payload
  from graphile_worker.jobs job, graphile_worker.complete_jobs(array[job.id]) taken
  where task_identifier = any($1) and job.run_at <= $2 order by job.id`;

const membersOf = ({ userIds, witness }) =>
  userIds.map((id) => witness.access.user.get(id)).filter((user) => user?.deletedAt === null);

const leadOf = (world) => membersOf(world).find(({ role }) => role === 'lead').id;

/** An online call from a device that is no part of the simulation. It may be refused. */
async function callAs(world, userId, path, payload) {
  const { context, sites } = world.server;
  const headers = { authorization: `Bearer ${(await startSession(context, userId)).accessToken}` };
  const reply = await world.onServer(() =>
    sites[0].inject({ method: 'POST', url: `/api${path}`, headers, payload }),
  );
  world.log(`${userId} calls ${path} ${JSON.stringify(payload)}: ${reply.statusCode}`);
  assert(reply.statusCode < 500, world.server.faults.join());
  // The real restore does these again from its log, which the copy of one team's rows lacks.
  world.backup = undefined;
}

async function notingPurges(world, work) {
  const readIds = async () =>
    Object.values(await readTruth(world.server.sql, world.teamId)).flatMap((rows) => [
      ...rows.keys(),
    ]);
  const before = await readIds();
  await work();
  for (const id of difference(before, await readIds())) world.purgedIds.add(id);
  world.backup = undefined;
}

export const serverSteps = {
  endSignIns: [
    1,
    (world) => {
      const userId = world.dice.pick(world.userIds);
      world.log(`the sign-ins of ${userId} end`);
      return world.onServer(() => endSessions(world.server.context.db, userId));
    },
  ],

  removeAMember: [
    1,
    async (world) => {
      const members = membersOf(world);
      const [leaver, successor] = [world.dice.pick(members), world.dice.pick(members)];
      if (leaver === successor) return;
      world.successorIds.add(successor.id);
      await callAs(world, leadOf(world), `/members/${leaver.id}/remove`, {
        successorId: successor.id,
      });
    },
  ],

  eraseAUser: [
    1,
    async (world) => {
      const members = membersOf(world).map(({ id }) => id);
      const [userId, successorId] = [world.dice.pick(members), world.dice.pick(members)];
      if (userId === successorId) return;
      world.log(`${userId} deletes their data`);
      world.erasedUserIds.add(userId);
      for (const id of members) world.successorIds.add(id);
      const erase = () => eraseAccount(world.server.context, { userId, successorId });
      await notingPurges(world, () => world.onServer(erase));
    },
  ],

  eraseACustomer: [
    1,
    async (world) => {
      const { customer } = await readTruth(world.server.sql, world.teamId);
      const id = world.dice.pick([...customer.keys()].sort());
      await notingPurges(world, () => callAs(world, leadOf(world), `/customers/${id}/erase`, {}));
    },
  ],

  /** Reminders and matches. Mail would cost more time than the rest of the seed. */
  runDueJobs: [
    3,
    async (world) => {
      const { sql, context } = world.server;
      const { rows } = await sql.query(TAKE_DUE_JOBS, [WRITING_JOBS, context.clock()]);
      const jobs = context.features.flatMap((feature) => feature.jobs ?? []);
      for (const { name, payload } of rows) {
        world.log(`the job ${name} runs`);
        await world.onServer(() => jobs.find((job) => job.name === name).run(context, payload));
      }
    },
  ],

  purgeAfterMonths: [
    1,
    async (world) => {
      const { server, teamId, dice } = world;
      world.log('months pass');
      world.pass(dice.pick([31, 31, 91]) * DAY);
      await trimRemovals(server.context, teamId);
      await notingPurges(world, () => world.onServer(() => purgeDeleted(server.context, teamId)));
    },
  ],

  expireCursors: [
    2,
    async ({ server, dice, userIds, log }) => {
      const userId = dice.pick(userIds);
      log(`the cursors of ${userId} expire`);
      await server.sql.query('update accounts set sync_epoch = default where id = $1', [userId]);
    },
  ],
};
