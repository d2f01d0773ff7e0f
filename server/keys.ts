import { hkdfSync } from 'node:crypto';
import memoize from 'lodash/memoize.js';

export type KeyFor = (purpose: string) => Buffer;

/** One 256-bit key per purpose, so that no two uses share a key. */
export const deriveKeys = (secret: string): KeyFor =>
  memoize((purpose: string) => Buffer.from(hkdfSync('sha256', secret, 'keyturn', purpose, 32)));
