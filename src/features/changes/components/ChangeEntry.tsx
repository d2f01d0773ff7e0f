import { Inset } from '@/components/Card';
import { Column } from '@/components/layout';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { RECORD_LOOK } from '@/features/records/recordLook';
import { useRecords, useSyncState } from '@/sync/hooks';
import { formatDayAndTime } from '@/utils/dates';
import type { Change } from '@domain/sync/change';
import { describeChange } from '../describeChange';

/** One change in the queue, with all that was typed into it. */
export function ChangeEntry({ change }: { change: Change }) {
  const records = useRecords();
  const { action, name, facts } = describeChange(records, change);
  const customer = useSyncState(({ queue }) => {
    const { customerId } = queue.find((entry) => entry.change.id === change.id) ?? {};
    return customerId && records.get('customer', customerId)?.name;
  });
  const forWhom = customer && !name.startsWith(customer) && `For ${customer}`;
  const isNamedBelow = facts.some(([, words]) => words === name);
  return (
    <Column gap={0}>
      <Row
        {...RECORD_LOOK[change.type]}
        title={action}
        detail={[forWhom || (!isNamedBelow && name), formatDayAndTime(change.at)]
          .filter(Boolean)
          .join(' · ')}
      />
      {facts.length > 0 && (
        <Inset>
          {facts.map(([label, words]) => (
            <Text key={label} selectable>
              <Text ink="supporting">{`${label}: `}</Text>
              {words}
            </Text>
          ))}
        </Inset>
      )}
    </Column>
  );
}
