import type { DropZoneProps } from './types';

/** Files are dropped only in a browser. */
export const DropZone = ({ children }: DropZoneProps) => children;
