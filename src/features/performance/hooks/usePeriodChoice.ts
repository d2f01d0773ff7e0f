import type { PeriodChoice } from '@/components/period/periods';
import { create } from 'zustand';

/** Kept outside the screens, so that Team and Performance show the same period. */
export const usePeriodChoice = create<{ value: PeriodChoice; onChange(value: PeriodChoice): void }>(
  (set) => ({
    value: 'month',
    onChange: (value) => set({ value }),
  }),
);
