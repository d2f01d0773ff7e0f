import { id } from '@domain/fields';
import { MIME_TYPES } from '@domain/transfer/exports';
import { TRANSFER_KINDS } from '@domain/transfer/slots';
import type { Context } from '@server/Context';
import type { Api } from '@server/http/Api';
import { z } from 'zod';
import { memberOf } from '../accounts/caller';
import { exportRecords } from './exporting/exportRecords';

const MAX_ORDER_BYTES = 16 * 1024 * 1024;

const body = z
  .object({
    kind: z.enum(TRANSFER_KINDS, 'The kind must be customer, listing or request'),
    format: z.enum(['csv', 'xlsx', 'vcf'], 'The format must be csv, xlsx or vcf'),
    ids: z.array(id).optional(),
  })
  .refine(
    ({ kind, format }) => format !== 'vcf' || kind === 'customer',
    'Only customers have vCards',
  );

export function exportRoutes(api: Api, { db }: Context) {
  api.post('/exports', { schema: { body }, bodyLimit: MAX_ORDER_BYTES }, async (request, reply) => {
    const { kind, format } = request.body;
    const file = await exportRecords(db, memberOf(request), request.body);
    return reply
      .type(MIME_TYPES[format])
      .header('content-disposition', `attachment; filename="${kind}s.${format}"`)
      .send(file);
  });
}
