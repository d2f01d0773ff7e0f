const never = new Promise(() => {});

/** Storage that can be slow, fill up, or lose power between any two keys of a write. */
export class Disk {
  values = new Map();
  writesUntilFull = Infinity;
  writesUntilPowerCut = Infinity;
  hasBeenFull = false;
  private stalled;

  constructor(private readonly onPowerCut) {}

  get isStalled() {
    return this.stalled !== undefined;
  }

  stall() {
    this.stalled ??= [];
  }

  /** Lets the oldest waiting operation through. */
  creep() {
    this.stalled?.shift()?.();
  }

  resume() {
    this.stalled?.forEach((proceed) => proceed());
    this.stalled = undefined;
  }

  heal() {
    this.writesUntilFull = this.writesUntilPowerCut = Infinity;
    this.resume();
  }

  /** For a tab that no longer runs, nothing is done and nothing is answered. */
  storageFor(tab) {
    const { values } = this;
    const inTurn = (work) => async (argument) => {
      if (this.stalled) await new Promise((proceed) => this.stalled.push(proceed));
      const result = tab.isRunning && work(argument);
      return tab.isRunning ? result : never;
    };
    const writeEach = (items, write) => {
      for (const item of items) {
        if (this.writesUntilPowerCut-- <= 0) return this.onPowerCut();
        write(item);
      }
    };
    return {
      getAllKeys: inTurn(() => [...values.keys()].sort()),
      getMany: inTurn((keys) =>
        Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
      ),
      removeMany: inTurn((keys) => writeEach(keys, (key) => values.delete(key))),
      setMany: inTurn((entries) =>
        writeEach(Object.entries(entries), ([key, value]) => {
          this.hasBeenFull ||= this.writesUntilFull <= 0;
          if (this.writesUntilFull-- <= 0) throw new Error('The disk is full');
          values.set(key, value);
        }),
      ),
    };
  }
}
