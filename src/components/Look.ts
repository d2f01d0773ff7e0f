import type { Tone } from '@/theme/palettes';
import type { IconName } from './Icon';

/** How a status, or a kind of thing, is told apart at a glance. */
export interface Look {
  icon: IconName;
  tone: Tone;
}

export interface LabelledLook extends Look {
  label: string;
}
