import { Row } from '@/components/Row';
import { useMe } from '@/sync/hooks';
import { CALENDAR_SETTINGS_PATH } from '@domain/appointments/calendarLinks';
import { router } from 'expo-router';

export function CalendarLinksRow() {
  return (
    <Row
      icon="calendar"
      tone="orange"
      title="Google Calendar and feed"
      detail={
        useMe().googleLinked
          ? 'Google account linked'
          : 'Link Google, or subscribe in Apple Calendar or Outlook'
      }
      onPress={() => router.push(CALENDAR_SETTINGS_PATH)}
    />
  );
}
