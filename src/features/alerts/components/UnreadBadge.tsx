import { CountBadge } from '@/components/CountBadge';
import { useUnreadCount } from '../hooks/useUnreadCount';

export function UnreadBadge() {
  const count = useUnreadCount();
  return <CountBadge count={count} label={`${count} unread`} />;
}
