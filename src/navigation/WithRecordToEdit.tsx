import { FormWarningContext, type FormWarning } from '@/components/form/FormWarning';
import { useMe, useRecord, useSelect } from '@/sync/hooks';
import type { Actor } from '@domain/access';
import { isLive, rulesFor, type LooseRecord, type RecordType } from '@domain/records';
import type { RecordSource } from '@domain/store/RecordSource';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { MissingRecordScreen } from './MissingRecordScreen';
import type { WithRecordProps } from './WithRecord';

/** As `WithRecord`, for a form: whatever befalls the record, what was typed stays on screen. */
export function WithRecordToEdit<Type extends RecordType>({
  children,
  ...place
}: WithRecordProps<Type>) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const record = useRecord(place.type, id);
  const warning = useSelect((records) => warningAbout(records, place.type, id, me));
  const [lastSeen, setLastSeen] = useState(record);
  if (record && record !== lastSeen) setLastSeen(record);

  const missing = <MissingRecordScreen {...place} />;
  if (lastSeen?.id !== id) return missing;
  return (
    <FormWarningContext
      key={id}
      value={warning && { ...warning, ifUntouched: record ? undefined : missing }}
    >
      {children(lastSeen)}
    </FormWarningContext>
  );
}

function warningAbout(
  records: RecordSource,
  type: RecordType,
  id: string,
  actor: Actor,
): FormWarning | undefined {
  const record: LooseRecord | undefined = records.get(type, id);
  const { noun, writes } = rulesFor(type);
  const detail = 'It cannot be saved. Copy what you need before you leave.';
  if (!record) return { title: `This ${noun} is no longer open to you`, detail };
  if (!writes?.mayEdit(actor, record, records))
    return { title: `This ${noun} is for its agent or a lead to edit`, detail };
  if (isLive(record)) return undefined;
  return record.mergedIntoId
    ? { title: `This ${noun} was merged`, detail: 'What you save goes to the one that was kept.' }
    : { title: `This ${noun} was deleted`, detail: 'What you save is there if it is restored.' };
}
