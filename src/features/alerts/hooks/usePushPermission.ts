import { useServices } from '@/services/AppServices';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** `permission` is undefined until the system has answered. */
export function usePushPermission() {
  const { pushChannel } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => pushChannel.permission(),
  });

  // It can be changed in the system's settings, while the app is away.
  useEffect(() => {
    const returns = AppState.addEventListener('change', () => void refetch());
    return () => returns.remove();
  }, [refetch]);

  return { permission, ask: () => pushChannel.register().finally(refetch) };
}
