import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { KeyFor } from './keys';

const CIPHER = 'aes-256-gcm';
const FULL_TAG = { authTagLength: 16 };

const encode = (bytes: Buffer) => bytes.toString('base64url');
const decode = (text = '') => Buffer.from(text, 'base64url');

const HEADER = encode(Buffer.from(JSON.stringify({ alg: 'dir', enc: 'A256GCM' })));

/**
 * Encrypts values of one kind, under a key of their own, for where they must not be readable.
 * The text is a compact JWE. Every save seals one, which is too often for jose's thread pool.
 */
export const sealerFor = <Value>(purpose: string) => ({
  seal({ keyFor }: { keyFor: KeyFor }, value: Value) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv(CIPHER, keyFor(purpose), nonce).setAAD(Buffer.from(HEADER));
    const body = Buffer.concat([cipher.update(JSON.stringify({ value })), cipher.final()]);
    return [HEADER, '', ...[nonce, body, cipher.getAuthTag()].map(encode)].join('.');
  },

  /** Nothing, if it was altered or sealed under an earlier APP_SECRET. */
  open({ keyFor }: { keyFor: KeyFor }, sealed: string): Value | undefined {
    const [, , nonce, body, tag] = sealed.split('.');
    try {
      const decipher = createDecipheriv(CIPHER, keyFor(purpose), decode(nonce), FULL_TAG)
        .setAAD(Buffer.from(HEADER))
        .setAuthTag(decode(tag));
      const plain = Buffer.concat([decipher.update(decode(body)), decipher.final()]);
      return JSON.parse(plain.toString()).value;
    } catch {
      return undefined;
    }
  },
});
