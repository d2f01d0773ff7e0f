import type { LabelledLook } from '@/components/Look';
import { STATUS_LOOK } from '@/features/requests/statusLook';
import type { AwardKind, Tier } from '@domain/league/points';

export const TIER_LOOK: Record<Tier, LabelledLook> = {
  bronze: { label: 'Bronze', icon: 'ribbon', tone: 'orange' },
  silver: { label: 'Silver', icon: 'medal', tone: 'grey' },
  gold: { label: 'Gold', icon: 'trophy', tone: 'yellow' },
  platinum: { label: 'Platinum', icon: 'diamond', tone: 'teal' },
};

export const AWARD_LOOK: Record<AwardKind, LabelledLook> = {
  request: { label: 'New request', ...STATUS_LOOK.new },
  appointment: { label: 'Appointment held', ...STATUS_LOOK.appointment_set },
  offer: { label: 'Offer', ...STATUS_LOOK.offer },
  won: { label: 'Won', ...STATUS_LOOK.won },
  task: { label: 'Task done on time', icon: 'checkmark-circle', tone: 'teal' },
};
