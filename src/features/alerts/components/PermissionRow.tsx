import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import type { PushPermission } from '@/services/push/PushChannel';
import type { Tone } from '@/theme/palettes';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { usePushPermission } from '../hooks/usePushPermission';

const IS_BROWSER = Platform.OS === 'web';

const STATES: Record<PushPermission, { label: string; tone: Tone; detail: string }> = {
  granted: {
    label: 'On',
    tone: 'green',
    detail: IS_BROWSER
      ? 'Shown while Keyturn is open in any tab'
      : 'Reminders also come while Keyturn is closed; other alerts may wait',
  },
  undecided: { label: 'Turn on', tone: 'blue', detail: 'For now they show only inside Keyturn' },
  denied: {
    label: 'Blocked',
    tone: 'grey',
    detail: `Your inbox still works. Allow notifications in the ${IS_BROWSER ? 'browser’s site' : 'phone’s'} settings`,
  },
  unsupported: {
    label: 'Off',
    tone: 'grey',
    detail: 'Add Keyturn to your home screen to get them. Your inbox still works',
  },
};

export function PermissionRow() {
  const { permission = 'undecided', ask } = usePushPermission();
  const { detail, ...pill } = STATES[permission];
  const opensSettings = permission === 'denied' && !IS_BROWSER;
  const otherwise = opensSettings ? Linking.openSettings : undefined;
  return (
    <Row
      icon="notifications"
      title="Alerts on this device"
      detail={detail}
      trailing={<Pill {...pill} />}
      onPress={permission === 'undecided' ? ask : otherwise}
    />
  );
}
