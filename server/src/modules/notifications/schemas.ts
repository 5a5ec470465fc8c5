import { z } from 'zod';

import { cursorSchema } from '../../db/pagination.ts';
import { createListSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { NOTIFICATION_TYPES } from '../../i18n/notification-text.ts';

const notificationSchema = z
  .object({
    id: idSchema,
    notificationType: z.enum(NOTIFICATION_TYPES).meta({ id: 'NotificationType' }),
    refId: idSchema,
    childId: idSchema.nullable(),
    /** The date that the text names, if any. */
    date: z.string().optional(),
    title: z.string(),
    body: z.string(),
    isRead: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'UserNotification' });
export type UserNotification = z.output<typeof notificationSchema>;

export const notificationListSchema = createListSchema(notificationSchema);
export const notificationQuerySchema = z.object({ cursor: cursorSchema });
export const unreadCountSchema = z.object({ unreadCount: z.int() });

/** Selects one notification, those about one record, or all when empty. */
export const notificationFilterSchema = z
  .object({ id: idSchema.optional(), refId: idSchema.optional() })
  .meta({ id: 'NotificationFilter' });
export type NotificationFilter = z.output<typeof notificationFilterSchema>;
