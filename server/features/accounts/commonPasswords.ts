import { Refusal } from '@domain/Refusal';
import { dictionary } from '@zxcvbn-ts/language-common';

const RANKED = dictionary['passwords-common'];
const COMMON = new Set(RANKED);
const MOST_COMMON = new Set([...RANKED.slice(0, 3000), 'keyturn']);

const RUNS = ['01234567890123456789', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiopasdfghjklzxcvbnm'];

function isCommon(password: string) {
  const backwards = [...password].reverse().join('');
  return (
    COMMON.has(password) ||
    // What people do to a short favourite when asked for ten characters.
    MOST_COMMON.has(password.replace(/(123456\d*|12345|\d{0,4})[!.]?$/, '')) ||
    new Set(password).size <= 3 ||
    COMMON.has(password.replace(/^(.+?)\1+$/, '$1')) ||
    RUNS.some((run) => run.includes(password) || run.includes(backwards))
  );
}

export function refuseCommonPassword(password: string, field: string) {
  if (isCommon(password.normalize('NFKC').trim().toLowerCase()))
    throw new Refusal('invalid', 'This password is too common. Try a few unrelated words', field);
}
