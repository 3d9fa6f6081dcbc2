import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from '../../lib/schemas.js';

const notificationSchema = z
  .object({
    id: idSchema,
    type: z.string().describe('See docs/notifications.md. A client must accept an unknown type.'),
    title: z.string(),
    body: z.string(),
    path: z.string().describe('The app route that a tap opens.'),
    occurrenceId: idSchema.nullable(),
    calendarName: z.string().nullable(),
    createdAt: instantSchema,
    isRead: z.boolean(),
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = createPageSchema(notificationSchema).extend({
  unreadCount: z.int32().min(0),
});

export const notificationCursorSchema = z.tuple([instantInputSchema, z.int()]);
