import assert from 'node:assert/strict';
import { SECOND } from '@domain/time';
import { openTeam } from './openTeam';
import { checkChanges } from './oracles/checkChanges';
import { checkDevices } from './oracles/checkDevices';
import { checkFields } from './oracles/checkFields';
import { checkHomeCopies } from './oracles/checkHomeCopies';
import { checkLeague } from './oracles/checkLeague';
import { checkRecords } from './oracles/checkRecords';
import { backupSteps } from './steps/backupSteps';
import { deviceSteps, heal } from './steps/deviceSteps';
import { networkSteps } from './steps/networkSteps';
import { serverSteps } from './steps/serverSteps';
import { signOut, userSteps } from './steps/userSteps';
import { readTruth } from './truth';
import { World } from './World';

const STEPS_PER_SEED = 90;

// Just before a month ends, which the league has to follow.
const START = Date.parse('2030-01-31T23:59:50Z');

/** A seed gets only some of the upheavals, since each fresh copy that they cause hides faults. */
function chooseSteps(dice) {
  const usual = Object.values({ ...userSteps, ...deviceSteps, ...networkSteps });
  const upheavals = Object.values({ ...serverSteps, ...backupSteps }).filter(() =>
    dice.chance(0.3),
  );
  return [...usual, ...upheavals].flatMap(([weight, step]) => Array(weight).fill(step));
}

/** Plays one seed and checks the outcome. What it throws has the `trace` of all that happened. */
export async function simulate(server, seed, steps = STEPS_PER_SEED) {
  const world = new World(server, seed);
  const unhandled = [];
  const noteUnhandled = (error) => unhandled.push(error);
  process.on('unhandledRejection', noteUnhandled);
  server.now = START;
  try {
    const choices = chooseSteps(world.dice);
    await openTeam(world);
    for (let step = 0; step < steps; step++) {
      world.pass(world.dice.int(0, 200));
      await world.rest();
      await world.dice.pick(choices)(world);
      await world.rest();
    }
    await settle(world);
    assert.ifError(unhandled[0]);
    await check(world);
    return world;
  } catch (error) {
    throw Object.assign(error, { trace: world.trace });
  } finally {
    for (const device of world.devices) device.switchOff();
    process.off('unhandledRejection', noteUnhandled);
    await server.sql.query(
      'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );
  }
}

/** Ends the faults. Nobody asks a device to sync: each must find its own way back. */
async function settle(world) {
  world.log('the faults end');
  world.devices.forEach(heal);
  await world.carryAll();
  for (let round = 0; !world.devices.every((device) => isAtRest(world, device)); round++) {
    assert(round < 20, 'The devices do not come to rest');
    world.pass(5 * SECOND);
    await world.carryAll();
    for (const device of world.devices) {
      if (!device.user) await world.signIn(device, device.owner);
      else if (device.user.id !== device.owner) signOut(world, device);
    }
    await world.carryAll();
  }
}

function isAtRest({ network, erasedUserIds }, device) {
  if (erasedUserIds.has(device.owner)) return device.tabs.every(({ account }) => !account);
  const isListening = network.lines.some(({ tab, isDead }) => tab.device === device && !isDead);
  return device.tabs.every(({ account }) => {
    if (account?.user.id !== device.owner) return false;
    const state = account.sync?.state.getState();
    return !state || (isListening && !state.unreachable && !state.storageFailed);
  });
}

async function check(world) {
  const truth = await readTruth(world.server.sql, world.teamId);
  checkDevices(world, truth);
  checkChanges(world, truth);
  checkFields(world, truth);
  checkRecords(truth);
  checkLeague(world, truth);
  await checkHomeCopies(world, truth);

  world.log('every device restarts with no network');
  for (const device of world.devices) {
    device.switchOff();
    device.setOnline(false);
    device.switchOn();
  }
  await world.rest();
  checkDevices(world, truth);
}
