import { DAY, MINUTE, SECOND } from '@domain/time';

const onADevice = (news, act) => (world) => {
  const device = world.dice.pick(world.devices);
  world.log(`${device.name} ${news}`);
  act(device, world.dice);
};

export function heal(device) {
  device.disk.heal();
  device.setOnline(true);
  if (device.tabs.length === 0) device.switchOn();
}

export const deviceSteps = {
  goOffline: [5, onADevice('goes offline', (device) => device.setOnline(false))],
  stallTheDisk: [3, onADevice('has a slow disk', ({ disk }) => disk.stall())],
  creep: [15, ({ devices }) => devices.forEach(({ disk }) => disk.creep())],
  fillTheDisk: [
    2,
    onADevice('is nearly full', ({ disk }, dice) => (disk.writesUntilFull = dice.int(0, 8))),
  ],
  losePowerMidWrite: [
    7,
    onADevice('will lose power', ({ disk }, dice) => (disk.writesUntilPowerCut = dice.int(0, 20))),
  ],
  restart: [
    2,
    onADevice('restarts', (device) => {
      device.switchOff();
      device.switchOn();
    }),
  ],
  switchOn: [12, ({ devices }) => devices.find(({ tabs }) => tabs.length === 0)?.switchOn()],
  resetTheClock: [
    1,
    onADevice('has its clock set', (device, dice) => {
      Object.assign(device, { skew: dice.int(-DAY, DAY), clockJumped: true });
    }),
  ],
  heal: [20, onADevice('is well again', heal)],
  wait: [3, (world) => world.pass(world.dice.int(1, 10) * SECOND)],
  outliveTheTokens: [1, (world) => world.pass(16 * MINUTE)],
};
