import type { Demo } from './demo';

/** The test student has an address. The test teacher has yet to make one. */
export function addCalendar({ logins }: Demo): Promise<void> {
  return logins.student.api.calendar.renewAddress();
}
