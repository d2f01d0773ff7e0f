import { useReadRecords, useSelect } from '@/sync/hooks';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** All records, for a screen that sums them up. While it is covered, a change costs it nothing. */
export function useRecordsInView() {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(useReadRecords());
  const records = useSelect((latest) => (isFocused ? latest : held));
  if (records !== held) setHeld(records);
  return records;
}
