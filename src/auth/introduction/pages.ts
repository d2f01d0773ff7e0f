import type { IconName } from '@/components/Icon';
import { STATUS_LOOK } from '@/features/requests/statusLook';
import type { Tone } from '@/theme/palettes';
import { STATUS_LABELS } from '@domain/labels';
import type { RequestStatus } from '@domain/records/request';

export interface SceneCard {
  title: string;
  detail: string;
  /** Absent, the title is a person's name and gives an initial. */
  icon?: IconName;
  tag: { label: string; icon: IconName; tone: Tone };
}

export interface Scene {
  tone: Tone;
  cards: readonly SceneCard[];
}

export interface PageContent {
  title: string;
  text: string;
  points: readonly string[];
  scene: Scene;
}

const tagFor = (status: RequestStatus) => ({
  ...STATUS_LOOK[status],
  label: STATUS_LABELS[status],
});

export const PAGES: readonly PageContent[] = [
  {
    title: 'Never lose an inquiry',
    text: 'Log a request while you are still on the call, and follow it all the way to the keys.',
    points: ['Quick logging', 'Call-back list', 'Status board', 'Listing matches'],
    scene: {
      tone: 'green',
      cards: [
        { title: 'Elena Rossi', detail: 'Flat to rent', tag: tagFor('new') },
        { title: 'Tom Okafor', detail: 'House to buy', tag: tagFor('offer') },
        { title: 'Ingrid Berg', detail: 'Flat to buy', tag: tagFor('won') },
      ],
    },
  },
  {
    title: 'No signal needed',
    text: 'In a basement or down a lane, your work is saved on the phone and syncs later.',
    points: ['Viewings', 'Reminders', 'Notes and tasks', 'Listing photos'],
    scene: {
      tone: 'blue',
      cards: [
        {
          icon: 'calendar',
          title: 'Viewing',
          detail: '12 Mill Lane',
          tag: { label: '30 min', icon: 'alarm', tone: 'orange' },
        },
        {
          icon: 'camera',
          title: '8 photos saved',
          detail: 'Sent when online',
          tag: { label: 'Offline', icon: 'cloud-offline', tone: 'blue' },
        },
        {
          icon: 'document-text',
          title: 'Note',
          detail: 'Loves the garden',
          tag: { label: 'Saved', icon: 'checkmark', tone: 'green' },
        },
      ],
    },
  },
  {
    title: 'Alone or as a team',
    text: 'Start by yourself, or join your office with its code. Everyone sees what is theirs to do.',
    points: ['Share, assign', 'Team calendar', 'Performance', 'Monthly league'],
    scene: {
      tone: 'purple',
      cards: [
        {
          title: 'Daniel',
          detail: 'Shared a request',
          tag: { label: 'Now', icon: 'notifications', tone: 'blue' },
        },
        {
          title: 'You',
          detail: '4 won this month',
          tag: { label: '1st', icon: 'trophy', tone: 'yellow' },
        },
        {
          title: 'Amira',
          detail: 'Booked a viewing',
          tag: { label: 'Friday', icon: 'calendar', tone: 'purple' },
        },
      ],
    },
  },
];
