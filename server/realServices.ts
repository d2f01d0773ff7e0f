import type { Services } from './Context';
import { diskFileStore } from './services/fileStore';
import { smtpMailer } from './services/mailer';
import type { Settings } from './settings';

export const realServices = (settings: Settings): Services => ({
  settings,
  clock: () => new Date(),
  mailer: smtpMailer(settings),
  files: diskFileStore(settings),
});
