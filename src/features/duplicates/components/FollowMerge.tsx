import { useRecord } from '@/sync/hooks';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

/** Sends the address of a merged-away customer on to the survivor. */
export function FollowMerge({ children }: { children: ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const survivorId = useRecord('customer', id)?.mergedIntoId;
  return survivorId ? <Redirect href={`/customers/${survivorId}`} /> : children;
}
