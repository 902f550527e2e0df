import { coursesRequiring } from '../plans/requisites';
import type { Course } from '../plans/schemas';

/** What a course is to the chosen one. */
export type CourseLink = 'chosen' | 'needed' | 'unlocked';

/** By course id, all that leads to a course and all that it leads to, however many steps away. */
export function courseLinks(
  courses: readonly Course[],
  chosenId: string,
): Map<string, CourseLink> {
  const links = new Map<string, CourseLink>([[chosenId, 'chosen']]);

  function follow(
    link: CourseLink,
    stepFrom: (id: string) => string[],
    from = chosenId,
  ): void {
    for (const id of stepFrom(from)) {
      if (!links.has(id)) {
        links.set(id, link);
        follow(link, stepFrom, id);
      }
    }
  }

  follow('needed', from =>
    courses
      .filter(({ id }) => id === from)
      .flatMap(({ requisites }) =>
        requisites.map(each => each.requiredCourseId),
      ),
  );
  follow('unlocked', from =>
    coursesRequiring(courses, from).map(({ id }) => id),
  );
  return links;
}
