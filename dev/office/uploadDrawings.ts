import type { Context } from '@server/Context';
import { storePhoto } from '@server/features/images/storePhoto';
import sharp from 'sharp';
import { HEIGHT, WIDTH } from './pictures/shapes';
import type { Story } from './Story';

export const uploadDrawings = (context: Context, { teamId, drawings }: Story) =>
  Promise.all(
    [...drawings].map(async ([id, drawing]) => {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${drawing}</svg>`;
      await storePhoto(
        context,
        teamId,
        id,
        await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer(),
      );
    }),
  );
