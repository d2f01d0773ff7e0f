import type { Feature } from '../Context';
import { accounts } from './accounts';
import { agenda } from './agenda';
import { calendar } from './calendar';
import { alerts } from './alerts';
import { backups } from './backups';
import { erasure } from './erasure';
import { health } from './health';
import { intake } from './intake';
import { images } from './images';
import { matching } from './matching';
import { purge } from './purge';
import { statistics } from './statistics';
import { sync } from './sync';
import { teams } from './teams';
import { league } from './league';
import { questions } from './questions';
import { transfer } from './transfer';

export const FEATURES: readonly Feature[] = [
  health,
  accounts,
  erasure,
  backups,
  teams,
  sync,
  alerts,
  purge,
  intake,
  questions,
  league,
  agenda,
  calendar,
  images,
  matching,
  transfer,
  statistics,
];
