import { clearExpired } from './accounts/clearExpired';
import { mailNotification } from './inbox/mailNotification';
import type { Job } from './platform/jobs';

export const jobs: Record<string, Job> = {
  clear_expired: clearExpired,
  mail_notification: mailNotification,
};
