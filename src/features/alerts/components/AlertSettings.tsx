import { Row, RowGroup, SwitchRow } from '@/components/Row';
import { useAccount } from '@/auth/useSession';
import { useMe, useSave } from '@/sync/hooks';
import type { Member } from '@domain/records/user';
import { edits } from '@domain/sync/edits';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { ALERT_KINDS } from '../alertKinds';
import { PermissionRow } from './PermissionRow';

const TOPICS = [
  {
    ...ALERT_KINDS.request_new,
    title: 'Requests',
    detail: 'New, assigned or shared; also matching listings and team changes',
  },
  { ...ALERT_KINDS.note, title: 'Notes', detail: 'What colleagues write on your requests' },
  {
    ...ALERT_KINDS.appointment,
    title: 'Appointments',
    detail: 'Bookings, reminders and tasks given to you',
  },
];

// From Android 12 an alarm may be an hour late unless the user allows exact ones.
const needsExactAlarms = () => Platform.OS === 'android' && Platform.Version >= 31;

/** The switches silence an alert. It reaches the inbox either way. */
export function AlertSettings() {
  const { id, pushOptIn, emailOptIn } = useMe();
  const { emailConfirmed } = useAccount().user;
  const save = useSave();
  const change = (fields: Partial<Member>) => save(edits.update('user', id, fields));

  return (
    <RowGroup title="Notifications">
      <PermissionRow />
      {needsExactAlarms() && (
        <Row
          icon="alarm"
          tone="orange"
          title="Reminders on time"
          detail="Allow Keyturn under “Alarms & reminders”, or they may come up to an hour late"
          onPress={() => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')}
        />
      )}
      {TOPICS.map(({ topic, ...row }) => (
        <SwitchRow
          key={topic}
          {...row}
          value={pushOptIn[topic]}
          onChange={(isOn) => change({ pushOptIn: { ...pushOptIn, [topic]: isOn } })}
        />
      ))}
      <SwitchRow
        icon="mail"
        tone="teal"
        title="E-mail"
        detail={`Requests left unread for five minutes${emailConfirmed ? '' : ', once your address is confirmed'}`}
        value={emailOptIn}
        onChange={(isOn) => change({ emailOptIn: isOn })}
      />
    </RowGroup>
  );
}
