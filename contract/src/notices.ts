import type { Language, NoticeDefinition, NoticeText } from './core';
import { certificatesNotices } from './certificates/notices';
import { enrollmentNotices } from './enrollment/notices';
import { flowsNotices } from './flows/notices';
import { gradesNotices } from './grades/notices';
import { graduatesNotices } from './graduates/notices';
import { importsNotices } from './imports/notices';
import { legalNotices } from './legal/notices';
import { offerNotices } from './offer/notices';
import { peopleNotices } from './people/notices';
import { progressNotices } from './progress/notices';
import { projectsNotices } from './projects/notices';
import { registrationNotices } from './registration/notices';
import { registryNotices } from './registry/notices';
import { remindersNotices } from './reminders/notices';
import { requestsNotices } from './requests/notices';
import { waitlistsNotices } from './waitlists/notices';

export const notices = {
  ...certificatesNotices,
  ...enrollmentNotices,
  ...flowsNotices,
  ...gradesNotices,
  ...graduatesNotices,
  ...importsNotices,
  ...legalNotices,
  ...offerNotices,
  ...peopleNotices,
  ...progressNotices,
  ...projectsNotices,
  ...registrationNotices,
  ...registryNotices,
  ...remindersNotices,
  ...requestsNotices,
  ...waitlistsNotices,
};

export type NoticeKind = keyof typeof notices;

export function describeNotice(
  { kind, facts }: { kind: string; facts: unknown },
  language: Language,
): NoticeText & { link: string } {
  const definition = notices[kind as NoticeKind] as NoticeDefinition<unknown>;
  return { ...definition[language](facts), link: definition.link(facts) };
}
