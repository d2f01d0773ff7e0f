import { useRecord } from '@/sync/hooks';
import { useLocalSearchParams } from 'expo-router';
import { RequestForm } from '../form/RequestForm';

/** `?customerId=` starts it for that customer. */
export function NewRequestScreen() {
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  return <RequestForm preset={{ customerId: useRecord('customer', customerId)?.id }} />;
}
