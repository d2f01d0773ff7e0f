import { useList } from '@/sync/hooks';

/** The team's sets, by name. */
export const useQuestionSets = () =>
  [...useList('questionSet')].sort((a, b) => a.name.localeCompare(b.name));
