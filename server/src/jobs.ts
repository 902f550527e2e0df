import { clearExpired } from './accounts/clearExpired';
import { clearImports } from './imports/clearImports';
import { mailNotification } from './inbox/mailNotification';
import { releaseAbandoned, type Job } from './platform/jobs';
import { refreshStandings } from './progress/refreshStandings';
import { sendReminders } from './reminders/sendReminders';

export const jobs: Record<string, Job> = {
  clear_expired: clearExpired,
  clear_imports: clearImports,
  mail_notification: mailNotification,
  refresh_standings: refreshStandings,
  release_abandoned: releaseAbandoned,
  send_reminders: sendReminders,
};
