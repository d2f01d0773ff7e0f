import type { Look } from '@/components/Look';
import type { RecordType } from '@domain/records';

export const RECORD_LOOK: Record<RecordType, Look> = {
  team: { icon: 'people-circle', tone: 'teal' },
  user: { icon: 'person-circle', tone: 'teal' },
  campaign: { icon: 'megaphone', tone: 'orange' },
  source: { icon: 'git-network', tone: 'teal' },
  questionSet: { icon: 'help-circle', tone: 'purple' },
  leagueScore: { icon: 'trophy', tone: 'yellow' },
  customer: { icon: 'person', tone: 'purple' },
  request: { icon: 'file-tray-full', tone: 'blue' },
  appointment: { icon: 'calendar', tone: 'yellow' },
  task: { icon: 'checkbox', tone: 'green' },
  listing: { icon: 'home', tone: 'orange' },
  project: { icon: 'business', tone: 'teal' },
  image: { icon: 'image', tone: 'orange' },
  notification: { icon: 'notifications', tone: 'grey' },
  note: { icon: 'document-text', tone: 'blue' },
  answer: { icon: 'chatbubble-ellipses', tone: 'purple' },
  historyEvent: { icon: 'time', tone: 'grey' },
};
