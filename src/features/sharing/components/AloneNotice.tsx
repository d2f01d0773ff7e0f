import { Notice } from '@/components/Notice';
import { useList } from '@/sync/hooks';

export function AloneNotice() {
  if (useList('user').length > 1) return null;
  return (
    <Notice
      title="Nobody else is in your team yet"
      detail="Give a colleague the invite code from the Team screen."
    />
  );
}
