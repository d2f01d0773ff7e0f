import type { Feature } from '@server/Context';
import { accountRoutes } from './accountRoutes';
import { mailCodeJob } from './codes';
import { deviceRoutes } from './deviceRoutes';
import { dropExpiredJob } from './dropExpiredJob';
import { signInRoutes } from './signInRoutes';

export const accounts: Feature = {
  publicRoutes: signInRoutes,
  routes(api, context) {
    accountRoutes(api, context);
    deviceRoutes(api, context);
  },
  jobs: [mailCodeJob, dropExpiredJob],
};
