import { parseOrRefuse, Refusal } from '@domain/Refusal';
import { LIMITS } from '@domain/limits';
import { FILE_TOO_LARGE, importChoices } from '@domain/transfer/imports';
import type { TransferKind } from '@domain/transfer/slots';
import { HttpError } from '@server/http/errors';
import type { FastifyRequest } from 'fastify';
import { chooseColumns } from '../columns/chooseColumns';
import { badFile, tidy } from '../files/Table';
import { workOnFile } from '../files/workOnFile';
import { findDateOrder } from '../values/dates';

const LARGE_FROM_BYTES = 1024 * 1024;

export type Upload = Awaited<ReturnType<typeof receiveUpload>>;

/** The uploaded file as a table, with what each column means. */
export async function receiveUpload(request: FastifyRequest, kind: TransferKind) {
  const { bytes, fileName, choices } = await readParts(request).catch((error) => {
    if (error.statusCode === 413) throw new HttpError(413, 'too_large', FILE_TOO_LARGE);
    throw error instanceof Refusal
      ? error
      : badFile('Send a multipart file, and any choices as JSON');
  });
  const isLarge = bytes.length > LARGE_FROM_BYTES;
  const table = await workOnFile('readTable', [bytes, kind, choices], { isLarge });
  const columns = chooseColumns(table, kind, choices);
  const { order, openDate } = findDateOrder(
    columns
      .filter(({ slot }) => slot === 'createdAt' || slot === 'followUpAt')
      .flatMap(({ index }) => table.rows.map(({ cells }) => cells[index] ?? '')),
  );
  return {
    kind,
    fileName,
    table,
    columns,
    choices,
    openDate,
    dateOrder: order ?? choices.dateOrder,
  };
}

async function readParts(request: FastifyRequest) {
  let file: { bytes: Buffer; fileName: string } | undefined;
  let choices: unknown = {};
  for await (const part of request.parts()) {
    if (part.type === 'file') {
      file = { bytes: await part.toBuffer(), fileName: tidy(part.filename.slice(0, LIMITS.name)) };
    } else if (part.fieldname === 'choices') {
      choices = typeof part.value === 'string' ? JSON.parse(part.value) : part.value;
    }
  }
  if (!file) throw badFile('Choose a file');
  return { ...file, choices: parseOrRefuse(importChoices, choices) };
}
