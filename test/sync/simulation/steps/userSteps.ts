import { randomEdit } from '../randomEdits';

const stateOf = (tab) => tab?.account?.sync?.state.getState();

export async function editOn(world, tab) {
  const { dice } = world;
  for (let left = dice.int(1, 4); left > 0; left--) {
    const records = stateOf(tab)?.records;
    if (!records?.get('team', world.teamId) || tab.isSaving || !tab.isRunning) return;
    const edits = Array.from({ length: dice.pick([1, 1, 1, 2]) }, () => randomEdit(world, records));
    world.save(tab, edits);
    await world.rest();
  }
}

export function signOut({ witness, log }, device) {
  const userId = device.user.id;
  log(`${device.name} signs out`);
  witness.giveUp((save) => save.device === device && save.userId === userId);
  void device.tabs[0].session.signOut();
}

/** Each step is its weight and what it does. */
export const userSteps = {
  edit: [60, (world) => editOn(world, world.dice.pick(world.tabs))],

  discardARefusal: [
    2,
    ({ dice, tabs, witness }) => {
      const tab = dice.pick(tabs);
      const refused = stateOf(tab)?.queue.find(({ refusal }) => refusal);
      if (!refused) return;
      witness.giveUp(({ id }) => id === refused.change.id);
      void tab.account.sync.discard([refused.change.id]);
    },
  ],

  signOut: [
    1,
    (world) => {
      const device = world.dice.pick(world.devices);
      if (device.user && !device.disk.isStalled) signOut(world, device);
    },
  ],

  signIn: [
    12,
    async (world) => {
      const { dice, devices, userIds } = world;
      const device = devices.find(({ tabs, user, disk }) => tabs[0] && !user && !disk.isStalled);
      if (device) await world.signIn(device, dice.chance(0.7) ? device.owner : dice.pick(userIds));
    },
  ],
};
