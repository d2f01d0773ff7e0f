import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Context } from './Context';

/** Encrypts values of one kind, under a key of their own, for where they must not be readable. */
export const sealerFor = <Value>(purpose: string) => ({
  seal: ({ keyFor }: Context, value: Value) =>
    new EncryptJWT({ value })
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(keyFor(purpose)),

  /** Nothing, if it was sealed under an earlier APP_SECRET. */
  open: ({ keyFor }: Context, sealed: string) =>
    jwtDecrypt<{ value: Value }>(sealed, keyFor(purpose)).then(
      ({ payload }) => payload.value,
      () => undefined,
    ),
});
