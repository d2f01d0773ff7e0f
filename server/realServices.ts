import type { Services } from './Context';
import { smtpMailer } from './services/mailer';
import type { Settings } from './settings';

export const realServices = (settings: Settings): Services => ({
  settings,
  clock: () => new Date(),
  mailer: smtpMailer(settings),
});
