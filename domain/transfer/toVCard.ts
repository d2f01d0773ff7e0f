import type { Customer } from '../records/customer';

const escape = (value: string) => value.replace(/[\\,;]/g, '\\$&').replace(/[\r\n]+/g, '\\n');

// A line holds 75 bytes, and a character outside ASCII takes up to four.
const foldLine = (line: string) =>
  line.match(/^[ -~]*$/.test(line) ? /.{1,74}/g : /[^]{1,18}/gu)?.join('\r\n ');

/** vCard 3.0, the version that every phone and mail program reads. */
export function toVCard({ name, phones, email, tags }: Customer) {
  const [, given = name, family = ''] = /^(.+) (\S+)$/.exec(name) ?? [];
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${escape(name)}`,
    `N:${escape(family)};${escape(given)};;;`,
    ...phones.map((phone) => `TEL;TYPE=VOICE:${phone}`),
    email && `EMAIL;TYPE=INTERNET:${email}`,
    tags.length > 0 && `CATEGORIES:${tags.map(escape).join()}`,
    'END:VCARD',
  ];
  return lines.map((line) => (line ? `${foldLine(line)}\r\n` : '')).join('');
}
