import type { Feature } from '@server/Context';
import { accountRoutes } from './accountRoutes';
import { mailCodeJob } from './codes';
import { signInRoutes } from './signInRoutes';

export const accounts: Feature = {
  publicRoutes: signInRoutes,
  routes: accountRoutes,
  jobs: [mailCodeJob],
};
