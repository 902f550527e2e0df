import {
  courseLinks,
  type CourseLink,
  type MappedCourse,
} from '@aulario/contract';
import { useState } from 'react';

export interface CourseFocus {
  courses: MappedCourse[];
  chosen: MappedCourse | undefined;
  /** By course id. Empty while nothing is chosen. */
  links: Map<string, CourseLink>;
  toggle(id: string): void;
}

export function useCourseFocus(courses: MappedCourse[] = []): CourseFocus {
  const [chosenId, choose] = useState<string>();
  const chosen = courses.find(({ id }) => id === chosenId);
  return {
    courses,
    chosen,
    links: chosen
      ? courseLinks(courses, chosen.id)
      : new Map<string, CourseLink>(),
    toggle: id => choose(id === chosenId ? undefined : id),
  };
}
