import { reportingErrors, toast } from '@/components/toast';
import { useServices } from '@/services/AppServices';
import type { PushHandler, PushMessage } from '@/services/push/PushChannel';
import { useIsFilling, useReadRecords } from '@/sync/hooks';
import type { InboxAlert } from '@domain/records/notification';
import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useMarkRead } from '../hooks/useMarkRead';
import { messageIdOf } from '../pushMessages';

/** Shows alerts inside the app, opens those that are tapped, and marks what has been seen as read. */
export function AlertListener() {
  const { pushChannel } = useServices();
  const readRecords = useReadRecords();
  const markRead = useMarkRead();
  const markWhere = (isSeen: (alert: InboxAlert) => boolean) =>
    reportingErrors(() => markRead(readRecords().list('notification').filter(isSeen)));

  function open({ id, path }: PushMessage) {
    router.push(path);
    return markWhere((alert) => alert.path === path && messageIdOf(alert, readRecords()) === id);
  }

  const hear = useEffectEvent<PushHandler>((message, event) => {
    if (event === 'tapped') return open(message);
    const action = { label: 'View', onPress: () => open(message) };
    return toast.info(message.title, { detail: message.body, action });
  });
  useEffect(() => pushChannel.onMessage((...news) => hear(...news)), [pushChannel]);

  // Someone who finds a request by another way needs no badge, or mail, about it.
  const pathname = usePathname();
  const { tab } = useGlobalSearchParams();
  const isFilling = useIsFilling();
  const visit = useEffectEvent((paths: string[]) =>
    markWhere(({ requestId, path }) => requestId !== null && paths.includes(path)),
  );
  useEffect(() => {
    if (!isFilling) void visit([pathname, `${pathname}?tab=${tab}`]);
  }, [pathname, tab, isFilling]);

  return null;
}
