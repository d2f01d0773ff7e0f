import { Card, Inset } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Column } from '@/components/layout';
import { ShowMore } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import { memberName, useIsFilling, useRecords } from '@/sync/hooks';
import type { RecordView } from '@/sync/SyncState';
import { themedStyles } from '@/theme/useTheme';
import { formatDayAndTime } from '@/utils/dates';
import { isLive } from '@domain/records';
import type { Customer } from '@domain/records/customer';
import type { HistoryKind } from '@domain/records/historyEvent';
import type { CustomerRequest } from '@domain/records/request';
import { describeRequest } from '@domain/requests/describeRequest';
import orderBy from 'lodash/orderBy.js';
import { View } from 'react-native';
import { describeEvent, type EventDescription } from '../describeEvent';

interface Entry extends EventDescription {
  id: string;
  at: string;
  actorId: string | null;
  /** Which request it is about, where there are several. */
  subject?: string;
  /** Orders entries made in one save: the customer, the request, the rest, and the status that follows. */
  step?: number;
}

const STEPS: Partial<Record<HistoryKind, number>> = { created: 1, status: 3 };

/** The history of these requests and, if given, of their customer, newest first. */
export function HistoryTimeline({
  requests,
  customer,
}: {
  requests: readonly CustomerRequest[];
  customer?: Customer;
}) {
  const styles = useStyles();
  const records = useRecords();
  const isFilling = useIsFilling();
  const all = [
    ...requests.flatMap((request) => requestEntries(records, request, Boolean(customer))),
    ...(customer ? customerEntries(records, customer) : []),
  ];
  const entries = orderBy(all, ['at', ({ step = 2 }) => step], ['desc', 'desc']);

  return (
    <Card style={styles.card}>
      <ShowMore items={entries}>
        {({ id, icon, tone, title, lines = [], subject, at, actorId }, index) => (
          <View key={id} role="article" aria-label={title} style={styles.entry}>
            <Column gap={0} style={styles.rail}>
              <IconBadge icon={icon} tone={tone} size={28} round />
              {index < entries.length - 1 && <View style={styles.line} />}
            </Column>
            <Inset style={styles.words}>
              {subject !== undefined && (
                <Text variant="overline" ink="supporting">
                  {subject}
                </Text>
              )}
              <Text variant="item">{title}</Text>
              {lines.filter(Boolean).map((line, position) => (
                <Text key={position} selectable>
                  {line}
                </Text>
              ))}
              <Text
                variant="secondary"
                ink="supporting"
              >{`${memberName(records, actorId)} · ${formatDayAndTime(at)}`}</Text>
            </Inset>
          </View>
        )}
      </ShowMore>
      {isFilling && <Text ink="supporting">History is still loading.</Text>}
    </Card>
  );
}

const requestEntries = (records: RecordView, request: CustomerRequest, namesRequest: boolean) =>
  records.where('historyEvent', 'requestId', request.id).map((event): Entry => ({
    ...event,
    ...describeEvent(event, records, request),
    subject: namesRequest ? describeRequest(request) : undefined,
    step: STEPS[event.kind],
  }));

const customerEntries = (records: RecordView, { id, createdAt, creatorId }: Customer): Entry[] => [
  {
    id,
    at: createdAt,
    actorId: creatorId,
    icon: 'person-add',
    tone: 'green',
    title: 'Customer added',
    step: 0,
  },
  ...records
    .where('note', 'parentId', id)
    .filter(isLive)
    .map((note): Entry => ({
      id: note.id,
      at: note.createdAt,
      actorId: note.authorId,
      icon: 'document-text',
      tone: 'blue',
      title: 'Note added',
      lines: [note.text],
    })),
];

const useStyles = themedStyles((theme) => ({
  card: { gap: 0, paddingBottom: 6 },
  entry: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: theme.hairline },
  words: { flex: 1, marginBottom: 10 },
}));
