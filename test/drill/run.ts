// Kills servers and restarts the database under steady writes, and checks that nothing
// acknowledged is lost. All of it is its own, on loopback, and is removed at the end.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE, SECOND } from '@domain/time';
import getPort from 'get-port';
import difference from 'lodash/difference.js';
import sumBy from 'lodash/sumBy.js';
import { call, newAddress, openOffice, Person } from '../support/Person';
import { startCluster } from '../support/postgresCluster';
import { prepareHost } from '../support/server';
import { startServerProcess } from '../support/serverProcess';
import { Writer } from './Writer';

const DEADLINE = 4 * MINUTE;
const WRITES_BETWEEN_BLOWS = 60;

const ending = new AbortController();
const cluster = await startCluster();
const host = await prepareHost(async () => cluster);

const startOn = (port) => startServerProcess({ ...host.variables, PORT: port }, ending.signal);

async function until(isSo) {
  while (!isSo()) await pause(20, undefined, ending);
}

async function drill() {
  const ports = [host.variables.PORT, String(await getPort({ host: '127.0.0.1' }))];
  const servers = await Promise.all(ports.map(startOn));
  console.log('Two processes migrated one empty database together');

  const { lead, agents } = await openOffice(servers[0], ['Ana', 'Ben', 'Cem', 'Dua']);
  const writers = await Promise.all(
    agents.map(async (agent) => new Writer(servers, agent.session, await agent.logRequest())),
  );
  const writing = new AbortController();
  const signal = AbortSignal.any([writing.signal, ending.signal]);
  const written = Promise.all(writers.map((writer) => writer.run(signal)));

  async function moreWrites() {
    const count = () => sumBy(writers, 'acknowledged.length');
    const goal = count() + WRITES_BETWEEN_BLOWS;
    await until(() => count() >= goal);
  }

  async function restartServers(how, ...indexes) {
    const statuses = await Promise.all(indexes.map((index) => servers[index].stop(how)));
    if (how === 'SIGTERM') assert.deepEqual(statuses, [0], 'A server did not stop cleanly');
    await Promise.all(indexes.map(async (index) => (servers[index] = await startOn(ports[index]))));
  }

  async function restartDatabase(mode, outage) {
    await cluster.stop(mode);
    await pause(outage, undefined, ending);
    await cluster.start();
  }

  // The database goes last, so that the checks below meet processes that lived through it.
  const blows = {
    'the first server killed': () => restartServers('SIGKILL', 0),
    'the second server stopped': () => restartServers('SIGTERM', 1),
    'both servers killed': () => restartServers('SIGKILL', 0, 1),
    'the database restarted': () => restartDatabase('fast', 0),
    'the database crashed and away for 5 s': () => restartDatabase('immediate', 5 * SECOND),
  };
  await moreWrites();
  for (const [name, strike] of Object.entries(blows)) {
    await strike();
    await moreWrites();
    console.log(`Writes went on with ${name}`);
  }
  writing.abort();
  await written;

  await checkNothingLost(lead, writers);
  await checkSocketsAcross(lead, servers);
  await checkJobsRunOnce(servers);
}

async function checkNothingLost(lead, writers) {
  const acknowledged = writers.flatMap((writer) => writer.acknowledged);
  const { note, historyEvent } = (await lead.pull()).records;
  assert.deepEqual(
    difference(
      acknowledged,
      note.map(({ id }) => id),
    ),
    [],
    'Notes were lost',
  );
  assert.equal(historyEvent.filter(({ kind }) => kind === 'note').length, note.length);
  console.log(
    `${acknowledged.length} acknowledged changes, none lost or doubled, through ${sumBy(writers, 'failedCalls')} failed calls`,
  );
}

async function checkSocketsAcross({ session }, servers) {
  const people = servers.map((server) => new Person(server, session));
  for (const [listener, editor] of [people, people.toReversed()]) {
    const socket = await listener.listen((await listener.pull()).cursor);
    const id = await editor.create('customer', { name: 'Maya Collins' });
    while (!JSON.stringify(await socket.next()).includes(id));
    socket.close();
  }
  console.log('An edit through either process reached a socket on the other');
}

async function checkJobsRunOnce(servers) {
  const addresses = Array.from({ length: 20 }, () => newAddress());
  const mailed = () =>
    host.mailbox.unread.map(({ to }) => to).filter((to) => addresses.includes(to));
  await Promise.all(
    addresses.map((email, index) => call(servers[index % 2], '/auth/code', { email })),
  );
  await until(() => difference(addresses, mailed()).length === 0);
  assert.deepEqual(await Promise.all(servers.map((server) => server.stop())), [0, 0]);
  assert.equal(mailed().length, addresses.length, 'A job ran twice');
  console.log(`${addresses.length} jobs ran once each, and both processes stopped cleanly`);
}

const givingUp = Promise.race([
  pause(DEADLINE, undefined, { ref: false }),
  once(process, 'SIGINT'),
  once(process, 'SIGTERM'),
]).then(() => assert.fail('The drill did not finish'));

try {
  await Promise.race([drill(), givingUp]);
} finally {
  ending.abort();
  await host.dispose();
}
