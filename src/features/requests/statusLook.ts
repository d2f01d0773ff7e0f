import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/palettes';
import type { RequestStatus } from '@domain/records/request';

export const STATUS_LOOK: Record<RequestStatus, { icon: IconName; tone: Tone }> = {
  new: { icon: 'sparkles', tone: 'blue' },
  contacted: { icon: 'call', tone: 'purple' },
  appointment_set: { icon: 'calendar', tone: 'yellow' },
  offer: { icon: 'pricetag', tone: 'orange' },
  won: { icon: 'trophy', tone: 'green' },
  lost: { icon: 'close-circle', tone: 'red' },
};
