import type { Feature } from '../Context';
import { accounts } from './accounts';
import { health } from './health';
import { sync } from './sync';
import { teams } from './teams';

export const FEATURES: readonly Feature[] = [health, accounts, teams, sync];
