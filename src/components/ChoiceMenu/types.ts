import type { Option } from '@/utils/options';
import type { ReactNode } from 'react';
import type { IconName } from '../Icon';
import type { Ink } from '../Text';

interface MenuChoice<Value extends string> extends Option<Value> {
  icon?: IconName;
  ink?: Ink;
  destructive?: boolean;
}

export interface ChoiceMenuProps<Value extends string> {
  /** What a screen reader calls the button that opens it. */
  label: string;
  choices: readonly MenuChoice<Value>[];
  chosen?: Value;
  onChoose(value: Value): unknown;
  /** The button's look. It must not be pressable itself. */
  children: ReactNode;
}
