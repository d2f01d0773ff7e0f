import type { ReactNode } from 'react';

/** Names an icon when a mouse rests on it, which a phone has no use for. */
export const Tooltip = ({ children }: { label: string; children: ReactNode }) => children;
