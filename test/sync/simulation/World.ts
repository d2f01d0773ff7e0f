import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { StorageFull } from '@/sync/LocalStore';
import { Refusal } from '@domain/Refusal';
import { SECOND } from '@domain/time';
import { startSession } from '@server/features/accounts/sessions';
import { Dice } from '../../../dev/Dice';
import { Network } from './Network';
import { Witness } from './Witness';

const CALL_TIMEOUT = 10 * SECOND;

/** One seed's team, devices and network. Nothing in it moves until it is told to. */
export class World {
  teamId;
  userIds = [];
  devices = [];
  /** Ids of the records that devices made. */
  created = new Set();
  purgedIds = new Set();
  /** Those who took over from a removed member. */
  successorIds = new Set();
  erasedUserIds = new Set();
  trace = [];
  log = (line) => void this.trace.push(line);

  constructor(
    readonly server,
    seed,
  ) {
    this.dice = new Dice(seed);
    this.witness = new Witness(this);
    this.network = new Network(server, this.witness, this.dice.pick([15, 40, 10_000, 10_000]));
  }

  get tabs() {
    return this.devices.flatMap(({ tabs }) => tabs);
  }

  /** Lets the devices do all that they can without the network or the clock. */
  async rest() {
    await setImmediate();
    this.witness.checkMessages();
    assert.deepEqual(this.server.faults.splice(0), [], 'The server logged an error');
  }

  pass(duration) {
    const { server, network } = this;
    for (const call of network.calls) call.sentAt ??= server.now;
    server.now += duration;
    for (const call of network.calls.filter(({ sentAt }) => server.now - sentAt > CALL_TIMEOUT))
      network.fail(call, 'timeout');
    for (const device of this.devices) device.ringTimers();
  }

  async signIn(device, userId) {
    if (this.erasedUserIds.has(userId)) return;
    this.log(`${device.name} signs in as ${userId}`);
    device.enter(await startSession(this.server.context, userId));
  }

  /** Does not wait, as the disk may be stalled or lose power. */
  save(tab, edits) {
    const { device, account } = tab;
    const { now: begunAt } = this.server;
    const { clockJumped } = device;
    const userId = account.user.id;
    Object.assign(tab, { isSaving: true, changeIds: [] });
    const noteSaved = () =>
      tab.changeIds.forEach((id, index) => {
        this.log(`${device.name} saved ${id} ${JSON.stringify(edits[index])}`);
        // A guest may never sign in on this device again.
        const givenUp = userId !== device.owner;
        this.witness.saves.set(id, {
          id,
          device,
          userId,
          begunAt,
          endedAt: this.server.now,
          clockJumped,
          givenUp,
        });
      });
    void account.sync
      .save(...edits)
      .then(noteSaved, (error) =>
        assert(error instanceof Refusal || error instanceof StorageFull, error),
      )
      .finally(() => (tab.isSaving = false));
  }

  async serve(call) {
    const { method, url } = call.config;
    this.log(`the server gets ${method} ${url} from ${call.device.name}`);
    await this.network.serve(call);
    if (method === 'post') await this.network.untilIdle();
  }

  /** Takes a call to the server, or its answer back. */
  async advance(call) {
    if (!call.reply) return this.serve(call);
    this.log(`${call.device.name} gets its ${call.reply.statusCode}`);
    this.network.deliver(call);
  }

  get talkingLines() {
    return this.network.lines.filter(({ isDead, events }) => !isDead && events.length > 0);
  }

  /** Carries everything that is under way, and all that it leads to, with no fault. */
  async carryAll(isConcerned = (_device) => true) {
    for (let moves = 0; ; moves++) {
      assert(moves < 2000, 'The devices never stop talking');
      await this.rest();
      const call = this.network.calls.find(({ device }) => isConcerned(device));
      const line = this.talkingLines.find(({ tab }) => isConcerned(tab.device));
      if (call) await this.advance(call);
      else if (line) await line.events.shift()();
      else return;
    }
  }

  /** For work that reaches the database by another way than a device's push. */
  async onServer(work) {
    const result = await work();
    await this.witness.sawWrite();
    await this.network.untilIdle();
    return result;
  }
}
