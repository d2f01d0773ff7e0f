import { randomInt } from 'node:crypto';

// Without the characters that pass for one another: 0 O, 1 I L.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const newInviteCode = () =>
  Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
