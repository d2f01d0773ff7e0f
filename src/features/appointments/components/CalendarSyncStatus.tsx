import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { toast } from '@/components/toast';
import { useMe, useReadRecords, useSave } from '@/sync/hooks';
import { CALENDAR_SETTINGS_PATH } from '@domain/appointments/calendarLinks';
import type { Appointment } from '@domain/records/appointment';
import { edits } from '@domain/sync/edits';
import { router } from 'expo-router';

const BADGES = {
  pending: { label: 'Sync pending', icon: 'sync', tone: 'grey' },
  synced: { label: 'Synced to Google', icon: 'cloud-done', tone: 'green' },
  failed: { label: 'Sync failed', icon: 'alert-circle', tone: 'red' },
} as const;

export function CalendarSyncBadge({ appointment: { syncState } }: { appointment: Appointment }) {
  return syncState === 'none' ? null : <Pill {...BADGES[syncState]} />;
}

export function CalendarSyncFailure({
  appointment: { id, ownerId, syncError },
}: {
  appointment: Appointment;
}) {
  const me = useMe();
  const save = useSave();
  const readRecords = useReadRecords();

  async function retry() {
    await save(edits.update('appointment', id, { syncToCalendar: true }));
    const reason = readRecords().get('appointment', id)?.syncError;
    if (reason) toast.error('Still not synced', { detail: reason });
  }

  return (
    <Notice tone="red" title={syncError ?? 'It did not reach Google Calendar'}>
      <Button variant="outlined" label="Retry" onPress={retry} />
      {ownerId === me.id && !me.googleLinked && (
        <Button
          variant="outlined"
          label="Link Google"
          onPress={() => router.push(CALENDAR_SETTINGS_PATH)}
        />
      )}
    </Notice>
  );
}
