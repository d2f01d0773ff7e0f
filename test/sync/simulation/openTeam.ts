import { DAY } from '@domain/time';
import { callerFromToken } from '@server/features/accounts/caller';
import { startSession } from '@server/features/accounts/sessions';
import { createTeam, joinTeam } from '@server/features/teams/enterTeam';
import { TEAM } from '../../support/Person';
import { Device } from './Device';
import { randomEdit } from './randomEdits';

// Few records, so that edits collide.
const FIRST_RECORDS = ['customer', 'customer', 'customer', 'questionSet', 'project', 'listing'];

/** A lead and two agents on four devices, each with a request. */
export async function openTeam(world) {
  const { dice, userIds } = world;
  const { context } = world.server;
  let team;
  for (const name of ['Lena', 'Tom', 'Eve']) {
    const id = dice.id();
    const account = { id, name, email: `${id}@office.example`, createdAt: context.clock() };
    await context.db.insertInto('accounts').values(account).execute();
    const caller = await callerFromToken(context, (await startSession(context, id)).accessToken);
    if (team) await joinTeam(context, caller, { inviteCode: team.inviteCode });
    else ({ team } = await createTeam(context, caller, TEAM));
    userIds.push(id);
    world.devices.push(new Device(world, `${name}’s phone`, id, false));
  }
  world.devices.push(new Device(world, 'the browser', dice.pick(userIds), true));
  world.teamId = team.id;
  await world.witness.sawWrite();

  for (const [index, device] of world.devices.entries()) {
    device.skew = dice.pick([0, -DAY, DAY]);
    device.switchOn();
    await world.signIn(device, device.owner);
    // The last device meets the faults with its first sync still to come.
    if (!device.isBrowser) await world.carryAll();
    if (index === 0) await saveFirstRecords(world, device.tabs[0]);
  }
}

async function saveFirstRecords(world, tab) {
  const requests = world.userIds.map((assigneeId) => ({
    type: 'request',
    set: { assigneeId, sharedWith: [world.dice.pick(world.userIds)], budgetMin: null },
  }));
  for (const forced of [...FIRST_RECORDS.map((type) => ({ type })), ...requests]) {
    world.save(tab, [randomEdit(world, tab.account.sync.state.getState().records, forced)]);
    await world.rest();
  }
  await world.carryAll();
}
