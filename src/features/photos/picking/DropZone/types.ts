import type { ReactNode } from 'react';
import type { PickedFile } from '../types';

export interface DropZoneProps {
  onDrop(files: PickedFile[]): unknown;
  children: ReactNode;
}
