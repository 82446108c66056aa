import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { Button, EmptyState, PagedListLayout } from '@/components/common';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/routes';
import {
  useListNotificationPagesInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '@/store/social/notificationQueries';

import { NotificationRow } from './NotificationRow';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const notifications = usePagedList('notifications', useListNotificationPagesInfiniteQuery());
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const isFocused = useIsFocused();
  const newestUnreadAt = notifications.data?.find(({ isRead }) => !isRead)?.createdAt;
  const canMarkRead = isFocused && !notifications.error;

  useEffect(() => {
    if (canMarkRead && newestUnreadAt !== undefined) {
      void markNotificationsRead({ body: { upTo: newestUnreadAt } });
    }
  }, [markNotificationsRead, canMarkRead, newestUnreadAt]);

  return (
    <PagedListLayout
      title="Notifications"
      list={notifications}
      getKey={(notification) => notification.id}
      renderItem={(notification) => <NotificationRow notification={notification} />}
      emptyState={
        <EmptyState
          title="All quiet on the course"
          message="Follow requests, kudos, comments and invitations show up here."
        >
          <Button label="Find golfers" onPress={() => navigation.navigate('GolferSearch')} />
        </EmptyState>
      }
    />
  );
}
