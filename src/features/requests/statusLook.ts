import type { Look } from '@/components/Look';
import type { RequestStatus } from '@domain/records/request';

export const STATUS_LOOK: Record<RequestStatus, Look> = {
  new: { icon: 'sparkles', tone: 'blue' },
  contacted: { icon: 'call', tone: 'purple' },
  appointment_set: { icon: 'calendar', tone: 'yellow' },
  offer: { icon: 'pricetag', tone: 'orange' },
  won: { icon: 'trophy', tone: 'green' },
  lost: { icon: 'close-circle', tone: 'red' },
};
