import type { IconName } from '@/components/Icon';
import { STATUS_LOOK } from '@/features/requests/statusLook';
import type { Tone } from '@/theme/palettes';
import type { AwardKind, Tier } from '@domain/league/points';

interface Look {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const TIER_LOOK: Record<Tier, Look> = {
  bronze: { label: 'Bronze', icon: 'ribbon', tone: 'orange' },
  silver: { label: 'Silver', icon: 'medal', tone: 'grey' },
  gold: { label: 'Gold', icon: 'trophy', tone: 'yellow' },
  platinum: { label: 'Platinum', icon: 'diamond', tone: 'teal' },
};

export const AWARD_LOOK: Record<AwardKind, Look> = {
  request: { label: 'New request', ...STATUS_LOOK.new },
  appointment: { label: 'Appointment held', ...STATUS_LOOK.appointment_set },
  offer: { label: 'Offer', ...STATUS_LOOK.offer },
  won: { label: 'Won', ...STATUS_LOOK.won },
  task: { label: 'Task done on time', icon: 'checkmark-circle', tone: 'teal' },
};
