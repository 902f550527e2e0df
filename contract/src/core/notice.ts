import type { InBothLanguages } from './language';

export const APP_SCHEME = 'aulario://';

export interface NoticeText {
  title: string;
  body: string;
}

/**
 * A kind of notification. Only its kind and facts are stored, so it reads in
 * whichever language its reader uses today.
 */
export type NoticeDefinition<Facts> = InBothLanguages<
  (facts: Facts) => NoticeText
> & {
  /** The path of the screen that shows the record. */
  link: (facts: Facts) => string;
};

export function defineNotice<Facts = object>(
  definition: NoticeDefinition<Facts>,
): NoticeDefinition<Facts> {
  return definition;
}
