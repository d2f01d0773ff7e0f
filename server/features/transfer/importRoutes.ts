import { randomUUID } from 'node:crypto';
import { id } from '@domain/fields';
import { MAX_IMPORT_BYTES } from '@domain/transfer/imports';
import { TRANSFER_KINDS } from '@domain/transfer/slots';
import multipart from '@fastify/multipart';
import type { Context } from '@server/Context';
import type { Api } from '@server/http/Api';
import { z } from 'zod';
import { memberOf } from '../accounts/caller';
import { listImports } from './importing/pastImports';
import { previewImport } from './importing/previewImport';
import { readProgress } from './importing/progress';
import { receiveUpload } from './importing/receiveUpload';
import { runImport } from './importing/runImport';
import { undoImport } from './importing/undoImport';

const kind = z.enum(TRANSFER_KINDS, 'The kind must be customer, listing or request');
const previewQuery = z.object({ kind, sample: z.coerce.number().int().min(0).optional() });
const importQuery = z.object({ kind, id: id.default(() => randomUUID()) });
const params = z.object({ id });

export async function importRoutes(api: Api, context: Context) {
  await api.register(multipart, { limits: { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 10 } });

  api.post('/imports/preview', { schema: { querystring: previewQuery } }, async (request) => {
    const { query, socket } = request;
    return previewImport(context, memberOf(request), await receiveUpload(request, query.kind), {
      sample: query.sample,
      isAbandoned: () => socket.destroyed,
    });
  });

  api.post('/imports', { schema: { querystring: importQuery } }, async (request) => {
    const { query } = request;
    return runImport(
      context,
      memberOf(request),
      await receiveUpload(request, query.kind),
      query.id,
    );
  });

  api.get('/imports', async (request) => ({
    imports: await listImports(context.db, memberOf(request)),
  }));

  api.get('/imports/:id/progress', { schema: { params } }, (request) =>
    readProgress(context.db, { teamId: memberOf(request).teamId, id: request.params.id }),
  );

  api.post('/imports/:id/undo', { schema: { params } }, (request) =>
    undoImport(context, memberOf(request), request.params.id),
  );
}
