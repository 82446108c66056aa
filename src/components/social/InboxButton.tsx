import type { ReactElement } from 'react';

import { IconButton } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useGetUnreadNotificationsQuery } from '@/store/social/notificationQueries';

export function InboxButton(): ReactElement {
  const navigation = useAppNavigation();
  const { data, refetch } = useGetUnreadNotificationsQuery();
  useRefetchOnReturn(refetch);
  const unreadCount = data?.unreadCount ?? 0;

  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount === 0 ? 'Notifications' : `Notifications, ${unreadCount} unread`}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
