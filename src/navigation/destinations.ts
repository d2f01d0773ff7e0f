import type { IconName } from '@/components/Icon';
import { UnreadBadge } from '@/features/alerts/components/UnreadBadge';
import { useMe, useTeam } from '@/sync/hooks';
import type { Tone } from '@/theme/palettes';
import { isLead } from '@domain/access';
import type { Team } from '@domain/records/team';
import type { Member } from '@domain/records/user';
import { usePathname } from 'expo-router';
import maxBy from 'lodash/maxBy.js';
import type { ComponentType } from 'react';

export interface Destination {
  path: string;
  label: string;
  icon: IconName;
  tone: Tone;
  /** The side rail draws a line above it. */
  startsGroup?: boolean;
  Badge?: ComponentType;
  isOffered?(me: Member, team: Team): boolean;
}

export const TABS: readonly Destination[] = [
  { path: '/', label: 'Home', icon: 'home', tone: 'green' },
  { path: '/requests', label: 'Requests', icon: 'file-tray-full', tone: 'blue' },
  { path: '/customers', label: 'Customers', icon: 'people', tone: 'purple' },
  { path: '/calendar', label: 'Calendar', icon: 'calendar', tone: 'orange' },
];

const OTHERS: readonly Destination[] = [
  { path: '/requests/board', label: 'Board', icon: 'albums', tone: 'blue' },
  { path: '/tasks', label: 'Tasks', icon: 'checkbox', tone: 'teal' },
  { path: '/listings', label: 'Listings', icon: 'key', tone: 'green', startsGroup: true },
  { path: '/projects', label: 'Projects', icon: 'business', tone: 'orange' },
  {
    path: '/notifications',
    label: 'Notifications',
    icon: 'notifications',
    tone: 'red',
    Badge: UnreadBadge,
    startsGroup: true,
  },
  { path: '/team', label: 'Team', icon: 'people-circle', tone: 'purple' },
  {
    path: '/league',
    label: 'League',
    icon: 'trophy',
    tone: 'yellow',
    isOffered: (_me, team) => team.leagueEnabled,
  },
  { path: '/performance', label: 'Performance', icon: 'bar-chart', tone: 'green' },
  { path: '/campaigns', label: 'Campaigns', icon: 'megaphone', tone: 'orange', isOffered: isLead },
  {
    path: '/question-sets',
    label: 'Question sets',
    icon: 'help-circle',
    tone: 'teal',
    isOffered: isLead,
  },
  { path: '/import', label: 'Import', icon: 'cloud-upload', tone: 'teal', startsGroup: true },
  { path: '/settings', label: 'Settings', icon: 'settings', tone: 'grey' },
];

export const isTabPath = (path: string) => TABS.some((tab) => tab.path === path);
export const isFormPath = (path: string) => /\/(new|edit)$/.test(path);

/** The places that this user can go besides the tabs, and the one they are in. */
export function useDestinations() {
  const me = useMe();
  const team = useTeam();
  const pathname = usePathname();
  const others = OTHERS.filter(({ isOffered }) => isOffered?.(me, team) ?? true);
  const enclosing = [...TABS, ...others].filter(
    ({ path }) => pathname === path || pathname.startsWith(`${path}/`),
  );
  return { others, current: maxBy(enclosing, ({ path }) => path.length) };
}
