import { deleteAction } from '@/components/ActionMenu';
import { IconBadge } from '@/components/IconBadge';
import { Column, Inline } from '@/components/layout';
import { SwipeCard } from '@/components/SwipeCard';
import { Text } from '@/components/Text';
import { useMemberName, useSave } from '@/sync/hooks';
import { useDelete } from '@/sync/useDelete';
import { GAP, RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { formatTime } from '@/utils/dates';
import { isUnread, type InboxAlert } from '@domain/records/notification';
import { edits } from '@domain/sync/edits';
import { router } from 'expo-router';
import { View } from 'react-native';
import { ALERT_KINDS } from '../alertKinds';
import { useMarkRead } from '../hooks/useMarkRead';

export function AlertCard({ alert }: { alert: InboxAlert }) {
  const styles = useStyles();
  const save = useSave();
  const remove = useDelete();
  const markRead = useMarkRead();
  const { id, kind, title, body, path, actorId, createdAt } = alert;
  const { icon, tone } = ALERT_KINDS[kind];
  const origin = `${useMemberName(actorId)} · ${formatTime(createdAt)}`;
  const unread = isUnread(alert);

  function open() {
    router.push(path);
    return markRead([alert]);
  }

  return (
    <SwipeCard
      label={[unread && 'Unread', title, body, origin].filter(Boolean).join('. ')}
      menuLabel="Notification actions"
      tinted={unread}
      onPress={open}
      actions={[
        unread
          ? { label: 'Mark as read', icon: 'mail-open', onPress: () => markRead([alert]) }
          : {
              label: 'Mark as unread',
              icon: 'mail-unread',
              onPress: () => save(edits.update('notification', id, { readAt: null })),
            },
        deleteAction(() => remove('notification', id)),
      ]}
    >
      <Inline gap={GAP} style={styles.content}>
        <View>
          <IconBadge icon={icon} tone={tone} round />
          {unread && <View style={styles.dot} />}
        </View>
        <Column gap={2} grow>
          <Text variant="item" numberOfLines={2}>
            {title}
          </Text>
          {body !== '' && (
            <Text ink={unread ? 'text' : 'supporting'} numberOfLines={2}>
              {body}
            </Text>
          )}
          <Text variant="secondary" ink="supporting" numberOfLines={1}>
            {origin}
          </Text>
        </Column>
      </Inline>
    </SwipeCard>
  );
}

const useStyles = themedStyles((theme) => ({
  content: { alignItems: 'flex-start' },
  dot: {
    position: 'absolute',
    width: 10,
    height: 10,
    borderRadius: RADIUS.round,
    backgroundColor: theme.primary,
  },
}));
