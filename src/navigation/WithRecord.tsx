import { useRecord } from '@/sync/hooks';
import { isLive, type RecordOf, type RecordType } from '@domain/records';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { MissingRecordScreen } from './MissingRecordScreen';

export interface WithRecordProps<Type extends RecordType> {
  type: Type;
  listPath: string;
  children(record: RecordOf<Type>): ReactNode;
}

/** Finds the record that the address names, or says why there is none. */
export function WithRecord<Type extends RecordType>({ children, ...place }: WithRecordProps<Type>) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useRecord(place.type, id);
  if (record && isLive(record)) return <Fragment key={id}>{children(record)}</Fragment>;
  return <MissingRecordScreen {...place} deleted={record} />;
}
