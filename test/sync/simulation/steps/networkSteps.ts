import { editOn } from './userSteps';

const isWaitingPush = ({ config, reply }) => !reply && config.url === '/sync' && config.data;

/**
 * Two pushes overlap, one on each server. The first stops before its commit, the second gets as far
 * as it can, and between their commits every socket and waiting pull reads.
 */
async function race(world) {
  const { server, network, dice } = world;
  for (const tab of [dice.pick(world.tabs), dice.pick(world.tabs)]) await editOn(world, tab);
  const [first, second] = network.calls.filter(isWaitingPush);
  if (!second) return;
  world.log(`pushes from ${first.device.name} and ${second.device.name} overlap`);

  const start = (call, process) => {
    const held = server.holdNextCommit(process);
    const done = network.serve(call, process);
    return { done, stopped: Promise.race([held, done]).finally(() => server.stopHolding(process)) };
  };
  const leader = start(first, 0);
  const leaderHold = await leader.stopped;
  const follower = start(second, 1);
  let hasStopped = false;
  follower.stopped.finally(() => (hasStopped = true)).catch(() => {});
  while (leaderHold && !hasStopped && !(await server.isAWriterWaiting()));

  // The leader's answer must be on record before the follower's, which may come at once.
  second.after = leader.done;
  leaderHold?.release();
  const [, followerHold] = await Promise.all([leader.done, follower.stopped]);
  await network.untilIdle(followerHold ? 1 : 0);
  world.witness.checkMessages();
  for (const call of network.calls.filter(({ config, reply }) => !reply && config.method === 'get'))
    await world.serve(call);

  followerHold?.release();
  await follower.done;
  await network.untilIdle();
}

const withOne = (select, act) => (world) => {
  const item = world.dice.pick(select(world));
  return item && act(world, item);
};
const calls = ({ network }) => network.calls;
const lines = ({ network }) => network.lines;

function drop({ network, dice, log }, call) {
  log(`${call.device.name} loses a ${call.reply ? 'reply' : 'request'}`);
  network.fail(call, dice.pick(['lost', 'timeout', 'gateway']));
}

export const networkSteps = {
  carryACall: [40, withOne(calls, (world, call) => world.advance(call))],
  carryAMessage: [
    20,
    withOne(
      (world) => world.talkingLines,
      (_world, line) => line.events.shift()(),
    ),
  ],
  catchUp: [
    12,
    withOne(
      ({ devices }) => devices,
      (world, one) => world.carryAll((device) => device === one),
    ),
  ],
  loseACall: [5, withOne(calls, drop)],
  loseAReply: [
    4,
    withOne(calls, async (world, call) => {
      if (!call.reply) await world.serve(call);
      drop(world, call);
    }),
  ],
  delayAPushPastItsTimeout: [
    2,
    withOne(
      ({ network }) => network.calls.filter(isWaitingPush),
      (world, call) => {
        world.network.pushes.push({ ...call });
        drop(world, call);
      },
    ),
  ],
  repeatAPush: [
    5,
    withOne(
      ({ network }) => network.pushes.slice(-4),
      (world, call) => world.serve({ ...call }),
    ),
  ],
  cutASocket: [2, withOne(lines, ({ network }, line) => network.cut(line))],
  silenceASocket: [1, withOne(lines, (_world, line) => void (line.isDead = true))],
  race: [10, race],
};
