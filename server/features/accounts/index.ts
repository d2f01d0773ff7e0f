import type { Feature } from '@server/Context';
import { accountRoutes } from './accountRoutes';
import { mailCodeJob } from './codes';
import { dropExpiredJob } from './dropExpiredJob';
import { signInRoutes } from './signInRoutes';

export const accounts: Feature = {
  publicRoutes: signInRoutes,
  routes: accountRoutes,
  jobs: [mailCodeJob, dropExpiredJob],
};
