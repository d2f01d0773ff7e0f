import { IMPORT_LIMITS, type ImportChoices } from '@domain/transfer/imports';
import type { TransferKind } from '@domain/transfer/slots';
import { detect } from 'chardet';
import iconv from 'iconv-lite';
import { readCards } from './readCards';
import { readDelimited } from './readDelimited';
import { readWorkbook } from './readWorkbook';
import { badFile, tooMany, wrongKindOfFile, type Table } from './Table';

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';

const OTHER_DOCUMENT = /^\s*(%PDF|[{<]|\[\s*[{["])/;
const NO_TEXT = /[^\P{Cc}\s]|[\p{Co}\p{Cs}\p{Cn}]/gu;

export async function readTable(bytes: Buffer, kind: TransferKind, choices: ImportChoices) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_OFFICE_SIGNATURE) {
    throw badFile('This is an old (.xls) or password-protected file. Save it as .xlsx or CSV');
  }
  const table =
    signature === ZIP_SIGNATURE
      ? await readWorkbook(bytes, kind, choices.sheet)
      : readText(bytes, kind, choices.charset ?? detect(bytes));
  if (table.rows.length === 0) throw badFile(`This file holds no ${kind}s`);
  if (table.rows.length > IMPORT_LIMITS.rows) throw tooMany('rows');
  return table;
}

function readText(bytes: Buffer, kind: TransferKind, charset: string | null): Table {
  if (!charset || !iconv.encodingExists(charset)) {
    throw badFile('This character set is not known. Save the file as UTF-8');
  }
  const text = iconv.decode(bytes, charset).replace(/\r+\n?/g, '\n');
  const opening = text.slice(0, 4000);
  const isBinary = (opening.match(NO_TEXT)?.length ?? 0) > opening.length / 25;
  if (isBinary || OTHER_DOCUMENT.test(opening)) throw wrongKindOfFile();

  if (!/^\s*BEGIN:VCARD/i.test(opening)) return { ...readDelimited(text, kind), charset };
  if (kind !== 'customer') throw badFile(`A vCard file holds customers, not ${kind}s`);
  return { ...readCards(text), charset };
}
