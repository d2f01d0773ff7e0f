import { Avatar } from '@/components/Avatar';
import { Field } from '@/components/form/Field';
import type { FieldProps } from '@/components/form/useZodForm';
import { RowList } from '@/components/list/RowList';
import { openSheet, type Close } from '@/components/overlays';
import { PickerBox } from '@/components/PickerBox';
import { Row } from '@/components/Row';
import { SearchBox } from '@/components/SearchBox';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { customerName } from '@/features/customers/customerName';
import { useHasOnlyHome, useList, useReadRecords, useSelect } from '@/sync/hooks';
import { isOpen } from '@domain/records/request';
import { describeRequest } from '@domain/requests/describeRequest';
import { useMemo, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StatusPill } from '../components/StatusPill';
import { nameRequest } from '../nameRequest';
import { searchRequests } from '../searchRequests';

/** Picks one of the user's requests. With `noneLabel` it can be left empty, which is null. */
export function RequestField<Values extends FieldValues, Output>({
  form,
  name,
  noneLabel,
  ...frame
}: FieldProps<Values, Output> & { noneLabel?: string }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const chosen = useSelect((records) =>
    field.value ? (nameRequest(records, field.value) ?? 'Deleted, or not open to you') : undefined,
  );
  async function pick() {
    const id = await openSheet<string | null>((close) => (
      <RequestSheet noneLabel={noneLabel} close={close} />
    ));
    if (id !== undefined) field.onChange(id);
  }
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <PickerBox
        label={frame.label}
        value={chosen}
        placeholder={noneLabel}
        invalid={fieldState.invalid}
        onPress={pick}
      />
    </Field>
  );
}

/** Offers the open requests. A search finds the closed ones too. */
function RequestSheet({ noneLabel, close }: { noneLabel?: string; close: Close<string | null> }) {
  const requests = useList('request');
  const readRecords = useReadRecords();
  const hasOnlyHome = useHasOnlyHome();
  const [query, setQuery] = useState('');
  const found = useMemo(
    () => (query.trim() ? searchRequests(requests, query, readRecords()) : requests.filter(isOpen)),
    [requests, query, readRecords],
  );
  return (
    <Sheet title="Choose a request" onClose={close} holdsList>
      <SearchBox label="Search requests" onSearch={setQuery} />
      {noneLabel !== undefined && (
        <Row icon="remove-circle" tone="grey" title={noneLabel} onPress={() => close(null)} />
      )}
      <RowList
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => {
          const customer = customerName(readRecords(), item.customerId);
          return (
            <Row
              leading={<Avatar name={customer} size={36} />}
              title={customer}
              detail={describeRequest(item)}
              trailing={<StatusPill status={item.status} />}
              onPress={() => close(item.id)}
            />
          );
        }}
        ListEmptyComponent={
          hasOnlyHome ? (
            <Skeleton />
          ) : (
            <Text ink="supporting">
              {query
                ? 'Nothing matches. Try another spelling.'
                : 'No open requests. Add one under Requests first.'}
            </Text>
          )
        }
      />
    </Sheet>
  );
}
