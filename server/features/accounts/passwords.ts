import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import once from 'lodash/once.js';

// Keyboards differ in how they encode the same accented letter.
const normal = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) =>
  hash(normal(password), { memoryCost: 46 * 1024, timeCost: 1 });

const decoyHash = once(() => hashPassword(randomUUID()));

/** Takes as long with no stored password, so that timing does not tell who has an account. */
export const passwordMatches = async (storedHash: string | null | undefined, password: string) =>
  verify(storedHash ?? (await decoyHash()), normal(password));
