import { api, type Notification } from '@/services/api/api';
import { zNotificationPage } from '@/services/api/generated/schemas/zod.gen';

import { definePagedQuery, type Page, type PageCursor } from '../pagedQuery';

const UNREAD_TAG = { type: 'Notifications', id: 'unread' } as const;

const notificationApi = api
  .enhanceEndpoints({
    endpoints: {
      getUnreadNotifications: { providesTags: [UNREAD_TAG] },
      markNotificationsRead: { invalidatesTags: [UNREAD_TAG] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listNotificationPages: build.infiniteQuery<Page<Notification>, void, PageCursor>({
        ...definePagedQuery(zNotificationPage, () => '/notifications'),
        providesTags: ['Notifications'],
      }),
    }),
  });

export const {
  useGetUnreadNotificationsQuery,
  useListNotificationPagesInfiniteQuery,
  useMarkNotificationsReadMutation,
} = notificationApi;
