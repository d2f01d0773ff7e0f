import type { Feature } from '@server/Context';
import { enqueue } from '@server/jobs/Job';
import { imageRoutes } from './imageRoutes';
import { removePhotoFiles, removeTeamFiles } from './photoFiles';

export const images: Feature = {
  routes: imageRoutes,
  jobs: [removePhotoFiles, removeTeamFiles],
  async afterSave({ db, teamId }, writes) {
    const imageIds = writes
      .filter(({ type, after }) => type === 'image' && !after)
      .map(({ id }) => id);
    if (imageIds.length > 0)
      await enqueue(db, removePhotoFiles, [{ payload: { teamId, imageIds } }]);
  },
};
