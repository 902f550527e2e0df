import { certificateNames, longDate, type Language } from '@aulario/contract';
import type { EnrollmentFacts, Facts, GradesFacts } from './facts';
import { decimal, wording } from './wording';

/** Its first columns are a course's code and name, and the rest are short. */
export interface CourseTable {
  heading: string;
  aside: string;
  columns: string[];
  rows: string[][];
}

interface Substance {
  claim: string;
  tables: CourseTable[];
  totals: string[];
  notes: string[];
}

/** A certificate in words. The PDF and the check page both show this, so they cannot differ. */
export interface Statement extends Substance {
  institution: string;
  title: string;
  opening: string;
  holder: string;
  identity: string;
  closing: string;
}

function enrollment(
  { programName, term, courses }: Facts & EnrollmentFacts,
  language: Language,
): Substance {
  const words = wording[language];
  const credits = courses.reduce((sum, course) => sum + course.credits, 0);
  return {
    claim: words.enrollment(
      programName,
      term.name,
      longDate(term.start, language),
      longDate(term.end, language),
    ),
    tables: [
      {
        heading: `${words.term} ${term.name}`,
        aside: '',
        columns: [words.code, words.course, words.group, words.credits],
        rows: courses.map(course => [
          course.courseCode,
          course.courseName,
          course.groupLabel,
          String(course.credits),
        ]),
      },
    ],
    totals: [`${words.totalCredits}: ${credits}`],
    notes: [],
  };
}

function grades(facts: Facts & GradesFacts, language: Language): Substance {
  const words = wording[language];
  const hasExternal = facts.terms.some(term =>
    term.results.some(result => result.external),
  );
  return {
    claim: words.grades(facts.programName),
    tables: facts.terms.map(({ name, average, results }) => ({
      heading: `${words.term} ${name}`,
      aside: `${words.average}: ${decimal(average, 2, language)}`,
      columns: [
        words.code,
        words.course,
        words.credits,
        words.score,
        words.result,
      ],
      rows: results.map(result => [
        result.courseCode,
        result.courseName + (result.external ? '\u00a0*' : ''),
        String(result.credits),
        decimal(result.finalScore, 1, language),
        result.passed ? words.passed : words.failed,
      ]),
    })),
    totals: [
      `${words.cumulativeAverage}: ${decimal(facts.cumulativeAverage, 2, language)}`,
      `${words.earnedCredits}: ${facts.earnedCredits}`,
    ],
    notes: hasExternal ? [words.external, words.scale] : [words.scale],
  };
}

function substanceOf(facts: Facts, language: Language): Substance {
  switch (facts.kind) {
    case 'enrollment':
      return enrollment(facts, language);
    case 'grades':
      return grades(facts, language);
    case 'degree':
      return {
        claim: wording[language].degree(
          facts.programName,
          longDate(facts.conferredOn, language),
        ),
        tables: [],
        totals: [],
        notes: [],
      };
  }
}

export function statementOf(facts: Facts, language: Language): Statement {
  const words = wording[language];
  return {
    ...substanceOf(facts, language),
    institution: facts.institution,
    title: certificateNames[language][facts.kind],
    opening: words.opening,
    holder: facts.fullName,
    identity: (['docNumber', 'studentCode'] as const)
      .filter(field => facts[field])
      .map(field => `${words[field]} ${facts[field]}`)
      .join(' · '),
    closing: words.issued(longDate(facts.issuedOn, language)),
  };
}
