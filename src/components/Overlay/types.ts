import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface OverlayProps {
  label: string;
  /** For Escape, and Android's Back. */
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
