import type { Services } from './Context';
import { diskFileStore } from './services/fileStore';
import { GOOGLE_ENDPOINTS } from './services/google/oauth';
import { smtpMailer } from './services/mailer';
import type { Settings } from './settings';

export const realServices = (settings: Settings): Services => ({
  settings,
  clock: () => new Date(),
  googleEndpoints: GOOGLE_ENDPOINTS,
  mailer: smtpMailer(settings),
  files: diskFileStore(settings),
});
