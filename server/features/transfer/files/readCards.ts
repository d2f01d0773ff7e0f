import { IMPORT_LIMITS } from '@domain/transfer/imports';
import iconv from 'iconv-lite';
import { decode as decodeQuotedPrintable } from 'libqp';
import compact from 'lodash/compact.js';
import lowerCase from 'lodash/lowerCase.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import upperFirst from 'lodash/upperFirst.js';
import VCard from 'vcf';
import { joinList } from '../values/lists';
import { tidy, tooMany, VALUE_SEPARATOR, type Table, type TableRow } from './Table';

type Property = VCard.Property & Partial<Record<'encoding' | 'charset' | 'pref' | 'type', unknown>>;

const HEADERS: Record<string, string> = {
  fn: 'Name',
  n: 'Name',
  tel: 'Phone',
  email: 'E-mail',
  categories: 'Tags',
  org: 'Company',
  title: 'Job title',
  adr: 'Address',
  bday: 'Birthday',
  url: 'Website',
  note: 'Notes',
  xMsImaddress: 'Messaging',
  xAbdate: 'Other date',
  xAbrelatednames: 'Related person',
};

// Pictures, and what only the exporting program can use.
const NOT_ABOUT_THE_PERSON =
  /^(version|prodid|rev|uid|kind|source|class|photo|logo|sound|key|label|x(Ab(label|adr|uid|showas)|MsOl.*|MsCardpicture|Image.*))$/i;

/** One row for each card, with a column for each kind of property that the cards have. */
export function readCards(text: string): Table {
  const cards = text.split(/^[ \t]*BEGIN:VCARD[ \t]*$/im).slice(1);
  if (cards.length > IMPORT_LIMITS.rows) throw tooMany('rows');
  const headers = ['Name', 'Phone', 'E-mail'];

  const rows = cards.map((card, index): TableRow => {
    const { values, fault } = readCard(card);
    headers.push(...[...values.keys()].filter((header) => !headers.includes(header)));
    if (headers.length > IMPORT_LIMITS.columns) throw tooMany('columns');
    return {
      line: index + 1,
      cells: headers.map((header) => joinValues(header, values.get(header) ?? [])),
      fault,
    };
  });
  return { headers, rows };
}

function readCard(card: string) {
  // The parser takes seconds over a long run of blanks.
  const [body = '', afterEnd] = card.replace(/\s{200,}/g, '\n').split(/^END:VCARD/im);
  try {
    return {
      values: valuesOf(body),
      fault: afterEnd === undefined ? 'This card is cut short' : undefined,
    };
  } catch {
    return { values: new Map<string, string[]>(), fault: 'This card could not be read' };
  }
}

function joinValues(header: string, values: string[]) {
  if (header === 'Tags') return joinList(values);
  if (header === 'Notes') return values.join('\n');
  return values.join(header === 'Phone' || header === 'E-mail' ? VALUE_SEPARATOR : '; ');
}

function valuesOf(body: string) {
  // Quoted-printable text goes on after a closing "=", which the parser does not know.
  const lines = body.replace(/^[^:\n]{0,200}QUOTED-PRINTABLE(.*= *\n)+/gim, (run) =>
    run.replace(/= *\n/g, ''),
  );
  const { data } = new VCard().parse(
    `BEGIN:VCARD\nVERSION:3.0${lines}\nEND:VCARD`.replace(/\n+/g, '\r\n'),
  );
  const values = new Map<string, string[]>();
  for (const [name, held] of sortBy(Object.entries(data), ([name]) => name !== 'fn')) {
    if (NOT_ABOUT_THE_PERSON.test(name) || (name === 'n' && values.has('Name'))) continue;
    for (const property of sortBy([held].flat(), (each) => !isPreferred(each))) {
      const header = headerOf(name, property);
      const all = uniq(compact([...(values.get(header) ?? []), ...textsOf(name, property)]));
      if (all.length > 0) values.set(header, all);
    }
  }
  return values;
}

const isPreferred = ({ type, pref }: Property) => pref === '1' || /pref/.test(String(type));

function headerOf(name: string, { type }: Property) {
  const machine = name === 'tel' && /fax|pager/.exec(String(type))?.[0];
  const known = Object.hasOwn(HEADERS, name) && HEADERS[name];
  return upperFirst(machine || known || lowerCase(name.replace(/^x(Ms)?(?=[A-Z])/, '')));
}

function textsOf(name: string, property: Property) {
  const value = decoded(property);
  const parts = (part: RegExp) => [...value.matchAll(part)].map(([, text = '']) => unescape(text));
  if (name === 'categories') return parts(/((?:\\.|[^,])*)(?:,|$)/g);
  if (!['n', 'adr', 'org'].includes(name)) return [unescape(value)];

  const fields = parts(/((?:\\.|[^;])*)(?:;|$)/g);
  if (name !== 'n') return [compact(fields).join(', ').replaceAll('\n', ', ')];
  const [family, given, middle, prefix, suffix] = fields;
  return [compact([prefix, given, middle, family, suffix]).join(' ')];
}

function decoded(property: Property) {
  const value = String(property.valueOf() ?? '');
  if (!/quoted-printable/i.test(`${property.encoding} ${property.type}`)) return value;
  const charset = String(property.charset ?? 'utf-8');
  return iconv.encodingExists(charset)
    ? iconv.decode(decodeQuotedPrintable(value), charset)
    : value;
}

const unescape = (text: string) =>
  tidy(text.replace(/\\([nN\\,;:"])/g, (_, sign: string) => (/n/i.test(sign) ? '\n' : sign)));
