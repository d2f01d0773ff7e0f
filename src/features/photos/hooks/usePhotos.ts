import { useAccount } from '@/auth/useSession';

export function usePhotos() {
  const { photos } = useAccount();
  if (!photos) throw new Error('Photos are open only inside a team');
  return photos;
}
