import { z } from 'zod';
import { id, instant } from '../core';

export const notification = z.object({
  id,
  userId: id,
  title: z.string(),
  body: z.string(),
  /** A screen's path, such as `/transcript`. */
  link: z.string(),
  read: z.boolean(),
  createdAt: instant,
});
export type Notification = z.infer<typeof notification>;

export const unreadCount = z.object({ unread: z.int() });
