import { endSessions } from '@server/features/accounts/sessions';

export const serverSteps = {
  endSignIns: [
    1,
    (world) => {
      const userId = world.dice.pick(world.userIds);
      world.log(`the sign-ins of ${userId} end`);
      return world.onServer(() => endSessions(world.server.context.db, userId));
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
