import { PHOTO_SIZES } from '@domain/listings/photos';
import type { Context } from '@server/Context';
import { enqueue } from '@server/jobs/Job';
import { writeTeam } from '../sync/writeTeam';
import { photoFileName, removePhotoFiles } from './photoFiles';
import { preparePhoto } from './preparePhoto';

/** Writes the files first, so that a photo marked as done can always be fetched. */
export async function storePhoto(context: Context, teamId: string, id: string, bytes: Buffer) {
  const prepared = await preparePhoto(bytes);
  const { width, height } = prepared.full.info;
  await Promise.all(
    PHOTO_SIZES.map((size) =>
      context.files.write(teamId, photoFileName(id, size), prepared[size].data),
    ),
  );
  try {
    return await writeTeam(context, teamId, (transaction) =>
      transaction.act(null, (deed) =>
        deed.update('image', id, { uploadState: 'done', url: `/api/images/${id}`, width, height }),
      ),
    );
  } catch (error) {
    // The photo, or its whole team, may have been erased while the files were written.
    await enqueue(context.db, removePhotoFiles, [{ payload: { teamId, imageIds: [id] } }]);
    throw error;
  }
}

/** Tells every device that the file was refused, so that none sends it again unasked. */
export const markFailed = (context: Context, teamId: string, id: string) =>
  writeTeam(context, teamId, (transaction) =>
    transaction.act(null, (deed) => {
      if (deed.records.get('image', id)?.uploadState === 'local')
        deed.update('image', id, { uploadState: 'failed' });
    }),
  );
