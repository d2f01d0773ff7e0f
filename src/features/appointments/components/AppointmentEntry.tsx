import { ActionMenu, deleteAction } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { Inset } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { useMemberName, usePermissions, useRecord } from '@/sync/hooks';
import { useDelete } from '@/sync/useDelete';
import { WaitingMark } from '@/sync/WaitingMark';
import { GAP } from '@/theme/metrics';
import type { Appointment } from '@domain/records/appointment';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { editAppointment } from '../openAppointmentSheet';
import { lookOf } from '../outcomeLook';
import { formatDayAndTimes } from '../times';
import { CalendarSyncBadge, CalendarSyncFailure } from './CalendarSyncStatus';
import { DateBadge } from './DateBadge';
import { askOutcome } from './OutcomeSheet';

/** An appointment in full, on its request. */
export function AppointmentEntry({ appointment }: { appointment: Appointment }) {
  const { id, startAt, place, listingId, ownerId, outcome, feedback, syncState } = appointment;
  const now = useNow();
  const owner = useMemberName(ownerId);
  const listing = useRecord('listing', listingId);
  const look = lookOf(appointment, now);
  const when = formatDayAndTimes(appointment);
  const hasStarted = Date.parse(startAt) <= now;
  return (
    <Column role="article" aria-label={`Appointment, ${when}`} gap={10} style={styles.entry}>
      <Inline gap={GAP} style={styles.head}>
        <DateBadge at={startAt} tone={look.tone} />
        <Column gap={2} grow>
          <Text variant="item">{when}</Text>
          {place !== null && <Text selectable>{place}</Text>}
          <Text variant="secondary" ink="supporting">
            {listing ? `${listing.title} · ${owner}` : owner}
          </Text>
        </Column>
        <EntryMenu appointment={appointment} hasStarted={hasStarted} />
      </Inline>
      <Inline wrap>
        <Pill {...look} />
        <CalendarSyncBadge appointment={appointment} />
        <WaitingMark recordId={id} />
      </Inline>
      {feedback !== null && (
        <Inset>
          <Text selectable>{feedback}</Text>
        </Inset>
      )}
      {syncState === 'failed' && <CalendarSyncFailure appointment={appointment} />}
      {outcome === 'planned' && hasStarted && (
        <Button
          variant="outlined"
          icon="checkmark-circle"
          label="Record outcome"
          onPress={() => askOutcome(appointment)}
        />
      )}
    </Column>
  );
}

function EntryMenu({ appointment, hasStarted }: { appointment: Appointment; hasStarted: boolean }) {
  const { id, outcome, listingId } = appointment;
  const { mayDelete } = usePermissions('appointment', appointment);
  const remove = useDelete();
  const mark = () => askOutcome(appointment);
  return (
    <ActionMenu
      label="Appointment actions"
      variant="plain"
      actions={[
        { label: 'Edit', icon: 'create', onPress: () => editAppointment(appointment) },
        listingId !== null && {
          label: 'Open listing',
          icon: 'home',
          onPress: () => router.push(`/listings/${listingId}`),
        },
        outcome === 'planned'
          ? !hasStarted && { label: 'Cancel appointment', icon: 'close-circle', onPress: mark }
          : { label: 'Change outcome', icon: 'checkmark-circle', onPress: mark },
        mayDelete && deleteAction(() => remove('appointment', id)),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: GAP },
  head: { alignItems: 'flex-start' },
});
