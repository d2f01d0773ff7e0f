import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useServices } from '@/services/AppServices';
import { readValue } from '@/services/KeyValueStore';
import { useMe, useSelect } from '@/sync/hooks';
import { useQuery } from '@tanstack/react-query';
import { usePushPermission } from '../hooks/usePushPermission';

const DECLINED_KEY = 'device/alerts-declined';

/** The system asks only once, so this waits until the user has something to be alerted to. */
export function AlertsInvitation() {
  const { storage } = useServices();
  const me = useMe();
  const { permission, ask } = usePushPermission();
  const { data: isDeclined = true, refetch } = useQuery({
    queryKey: [DECLINED_KEY],
    queryFn: async () => (await readValue(storage, DECLINED_KEY)) !== null,
  });
  const isDue = useSelect(
    (records) =>
      permission === 'undecided' &&
      !isDeclined &&
      (records.list('notification').some(({ requestId }) => requestId) ||
        records.list('appointment').some(({ ownerId }) => ownerId === me.id)),
  );
  if (!isDue) return null;

  async function decline() {
    await storage.setMany({ [DECLINED_KEY]: 'true' });
    await refetch();
  }
  return (
    <Notice
      icon="notifications"
      title="Get alerts on this device"
      detail="Hear of new requests and coming appointments while you work in other apps."
    >
      <Button label="Turn on alerts" variant="outlined" onPress={ask} />
      <Button label="Not now" variant="quiet" onPress={decline} />
    </Notice>
  );
}
