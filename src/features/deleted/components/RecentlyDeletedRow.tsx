import { Row } from '@/components/Row';
import { LIMITS } from '@domain/limits';
import { router } from 'expo-router';

export function RecentlyDeletedRow() {
  return (
    <Row
      icon="trash"
      tone="orange"
      title="Recently deleted"
      detail={`Restore anything within ${LIMITS.restorableDays} days`}
      onPress={() => router.push('/settings/deleted')}
    />
  );
}
