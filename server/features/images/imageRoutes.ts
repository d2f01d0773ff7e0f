import { id } from '@domain/fields';
import { MAX_PHOTO_BYTES, PHOTO_REFUSALS, PHOTO_SIZES } from '@domain/listings/photos';
import { managesItsOwner } from '@domain/records/image';
import { notFound } from '@domain/sync/Deed';
import multipart from '@fastify/multipart';
import type { Context } from '@server/Context';
import type { Api } from '@server/http/Api';
import { HttpError } from '@server/http/errors';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { memberOf } from '../accounts/caller';
import { readTeam } from '../sync/writeTeam';
import { photoFileName } from './photoFiles';
import { markFailed, storePhoto } from './storePhoto';

const params = z.object({ id });
const querystring = z.object({ size: z.enum(PHOTO_SIZES).default('full') });

const FAULTS_OF_THE_FILE = ['too_large', 'not_a_picture'];

export async function imageRoutes(api: Api, context: Context) {
  await api.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10 } });

  api.post('/images/:id', { schema: { params } }, async (request) => {
    const member = memberOf(request);
    const { id } = request.params;
    await readTeam(context.db, member.teamId, (records) => {
      const photo = records.get('image', id);
      if (!photo) throw notFound('image');
      // Whoever added a photo may finish sending it, even if the listing has changed hands since.
      const isFinishing = photo.creatorId === member.id && photo.uploadState !== 'done';
      if (!isFinishing && !managesItsOwner(member, photo, records))
        throw new HttpError(403, 'forbidden', 'You may not change this photo');
    });
    try {
      return await storePhoto(context, member.teamId, id, await readUpload(request));
    } catch (error) {
      if (error instanceof HttpError && FAULTS_OF_THE_FILE.includes(error.code))
        await markFailed(context, member.teamId, id);
      throw error;
    }
  });

  api.get('/images/:id', { schema: { params, querystring } }, async (request, reply) => {
    const { teamId } = memberOf(request);
    const { id } = request.params;
    const photo = await readTeam(context.db, teamId, (records) => records.get('image', id));
    const bytes =
      photo && (await context.files.read(teamId, photoFileName(id, request.query.size)));
    if (!bytes) throw notFound('image');
    return reply.type('image/jpeg').send(bytes);
  });
}

async function readUpload(request: FastifyRequest) {
  // The library's own refusal misses a file that passes the limit in its last chunk.
  const part = await request.file({ throwFileSizeLimit: false }).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) throw new HttpError(413, 'too_large', PHOTO_REFUSALS.tooLarge);
  if (!bytes) throw new HttpError(400, 'invalid', 'Send the picture as a multipart file', 'file');
  return bytes;
}
