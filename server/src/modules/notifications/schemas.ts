import { z } from 'zod';

import { NOTIFICATION_KINDS } from '../../db/schema';
import { createPageSchema, PAGE_SIZE } from '../../pagination';
import { countSchema, timestampSchema } from '../../schemas';
import { userSummarySchema } from '../users/schemas';

export const notificationSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(NOTIFICATION_KINDS),
    actor: userSummarySchema,
    subjectId: z.uuid().nullable().describe('The round, group or league; null for a follow kind'),
    subjectName: z.string().nullable().describe('The course or league name'),
    commentText: z.string().nullable(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = createPageSchema(notificationSchema, 'NotificationPage');

export const unreadNotificationsSchema = z
  .object({
    unreadCount: countSchema,
    items: z.array(notificationSchema).describe(`The newest ${PAGE_SIZE.default} of them`),
  })
  .meta({ id: 'UnreadNotifications' });

export const readMarkerSchema = z.object({
  upTo: timestampSchema.describe('`createdAt` of the newest notification that the user saw'),
});

export type Notification = z.infer<typeof notificationSchema>;
export type UnreadNotifications = z.infer<typeof unreadNotificationsSchema>;
