import { Row } from '@/components/Row';
import { router } from 'expo-router';

export function DevicesRow() {
  return (
    <Row
      icon="phone-portrait"
      tone="blue"
      title="Signed-in devices"
      detail="See them, and shut out one you have lost"
      onPress={() => router.push('/settings/devices')}
    />
  );
}
