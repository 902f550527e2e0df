import { clearExpired } from './accounts/clearExpired';
import { clearImports } from './imports/clearImports';
import { mailNotification } from './inbox/mailNotification';
import type { Job } from './platform/jobs';
import { sendReminders } from './reminders/sendReminders';

export const jobs: Record<string, Job> = {
  clear_expired: clearExpired,
  clear_imports: clearImports,
  mail_notification: mailNotification,
  send_reminders: sendReminders,
};
