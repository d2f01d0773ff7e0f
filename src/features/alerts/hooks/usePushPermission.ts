import { useServices } from '@/services/AppServices';
import { useQuery } from '@tanstack/react-query';

/** `permission` is undefined until the system has answered. */
export function usePushPermission() {
  const { pushChannel } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => pushChannel.permission(),
  });
  return { permission, ask: () => pushChannel.register().finally(refetch) };
}
