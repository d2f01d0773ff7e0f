import { IconButton } from '@/components/IconButton';
import { router } from 'expo-router';
import { INBOX_PATH } from '../alertKinds';
import { useUnreadCount } from '../hooks/useUnreadCount';

export function InboxButton() {
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications"
      label={count > 0 ? `Notifications, ${count} unread` : 'Notifications'}
      count={count}
      onPress={() => router.push(INBOX_PATH)}
    />
  );
}
