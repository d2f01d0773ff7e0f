import type { IconName } from '@/components/Icon';
import { isHomeFilled, type SyncState } from '@/sync/SyncState';
import type { Tone } from '@/theme/palettes';
import { countOf } from '@domain/text/plural';

export const SYNC_PATH = '/settings/sync';

export const countRefused = ({ queue }: SyncState) => queue.filter(({ refusal }) => refusal).length;

/** The most pressing thing that there is to say about sync. */
export function syncStatus(state: SyncState): { icon: IconName; tone: Tone; words: string } {
  const { queue, unreachable } = state;
  const refused = countRefused(state);
  if (refused > 0)
    return { icon: 'alert-circle', tone: 'red', words: `${countOf(refused, 'change')} refused` };
  if (queue.length > 0)
    return {
      icon: 'cloud-upload',
      tone: 'yellow',
      words: `${countOf(queue.length, 'change')} waiting`,
    };
  if (unreachable)
    return { icon: 'cloud-offline', tone: 'yellow', words: 'Offline, with nothing to send' };
  if (!isHomeFilled(state))
    return { icon: 'cloud-download', tone: 'blue', words: 'Fetching records' };
  return { icon: 'cloud-done', tone: 'green', words: 'All changes sent' };
}
