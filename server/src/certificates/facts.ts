import type { Term, Transcript } from '@aulario/contract';

export interface EnrollmentFacts {
  kind: 'enrollment';
  term: Pick<Term, 'id' | 'name' | 'start' | 'end'>;
  courses: {
    courseCode: string;
    courseName: string;
    groupLabel: string;
    credits: number;
  }[];
}

export interface GradesFacts extends Omit<Transcript, 'record' | 'asOf'> {
  kind: 'grades';
}

interface DegreeFacts {
  kind: 'degree';
  conferredOn: string;
}

/** What app.issue_certificate stores. Old certificates keep their shape, so only add optional fields. */
export type Facts = (EnrollmentFacts | GradesFacts | DegreeFacts) & {
  /** The student record or, for a degree, the graduate. */
  recordId: string;
  institution: string;
  fullName: string;
  docNumber: string | null;
  studentCode: string | null;
  programName: string;
  issuedOn: string;
};
