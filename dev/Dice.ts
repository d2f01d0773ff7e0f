import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { v4 } from 'uuid';

/** Seeded randomness: the same seed gives the same rolls. */
export class Dice {
  private generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // Neighbouring seeds start out alike.
    this.generator.jump();
  }

  /** From `min` to `max`, both included. */
  int(min: number, max: number) {
    return uniformInt(this.generator, Math.round(min), Math.round(Math.max(min, max)));
  }

  chance(probability: number) {
    return this.int(0, 9999) < probability * 10_000;
  }

  pick<Item>(items: readonly Item[]) {
    return items[this.int(0, items.length - 1)] as Item;
  }

  id() {
    const words = Uint32Array.from({ length: 4 }, () => this.int(0, 2 ** 32 - 1));
    return v4({ random: new Uint8Array(words.buffer) });
  }
}
