import type { Feature } from '@server/Context';
import { exportRoutes } from './exportRoutes';
import { importRoutes } from './importRoutes';

export const transfer: Feature = {
  async routes(api, context) {
    await importRoutes(api, context);
    exportRoutes(api, context);
  },
};
