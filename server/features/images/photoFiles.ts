import { PHOTO_SIZES, type PhotoSize } from '@domain/listings/photos';
import type { Job } from '@server/jobs/Job';
import { readTeam } from '../sync/writeTeam';

export const photoFileName = (imageId: string, size: PhotoSize) => `${imageId}.${size}.jpg`;

export const removePhotoFiles: Job<{ teamId: string; imageIds: string[] }> = {
  name: 'removePhotoFiles',
  async run({ db, files }, { teamId, imageIds }) {
    const gone = await readTeam(db, teamId, (records) =>
      imageIds.filter((id) => !records.get('image', id)),
    );
    for (const id of gone)
      await Promise.all(PHOTO_SIZES.map((size) => files.remove(teamId, photoFileName(id, size))));
  },
};

/** To be enqueued in the transaction that erases a team. */
export const removeTeamFiles: Job<{ teamId: string }> = {
  name: 'removeTeamFiles',
  run: ({ files }, { teamId }) => files.removeTeam(teamId),
};
