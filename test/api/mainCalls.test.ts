import { fakeWorld } from '../fake/fakeWorld';
import { givenGradeBook, givenTerm } from '../fake/givenTerm';
import { sharedWorld } from '../server';

const answerTo = call =>
  call.then(
    () => 'ok',
    ({ problem }) => `${problem.status} ${problem.code}: ${problem.detail}`,
  );

// One set of cases for both, so that the screen tests' fake cannot drift from the server.
describe.each([
  ['the real server', sharedWorld()],
  ['the fake', fakeWorld()],
])('%s', (_name, world) => {
  it('signs in, refreshes and signs out', async () => {
    const { email, api } = await world.given.person(['teacher']);
    await api.accounts.setPassword({ body: { password: 'nevado del ruiz' } });
    const { signIn, refresh } = world.anonymous.api.accounts;
    expect(await answerTo(signIn({ body: { email, password: 'other' } }))).toBe(
      '401 wrong_credentials: The e-mail or password is wrong',
    );

    const { refreshToken } = await signIn({
      body: { email, password: 'nevado del ruiz' },
    });
    const { accounts } = world.apiWith(
      (await refresh({ body: { refreshToken } })).accessToken,
    );
    expect(await accounts.getMe()).toMatchObject({ email, roles: ['teacher'] });
    await accounts.signOut();
    expect(await answerTo(accounts.getMe())).toBe(
      '401 unauthenticated: Sign in to continue',
    );
  });

  it.each([
    ['B', '409 missing_prereq: Missing prerequisite: A'],
    ['C', '409 missing_coreq: Missing corequisite: D'],
    ['DC', 'ok'],
    ['AD', '409 clash: Time clash with A: Mon 08:00–10:00'],
    ['AA', 'ok'],
    ['E', '409 full: Section full'],
  ])(
    'enrolling in %s ends with %s, as the offer foretells',
    async (codes, expected) => {
      const { student, sections } = await givenTerm(world);
      const { enroll, listSections } = student.api.enrollment;
      const [last, ...earlier] = [...codes]
        .reverse()
        .map(code => sections[code]);
      await Promise.all(
        earlier.map(({ id }) => enroll({ body: { sectionId: id } })),
      );

      const { items } = await listSections({ query: { termId: last.termId } });
      expect(expected).toContain(
        items.find(({ id }) => id === last.id).reasons[0]?.code ?? 'ok',
      );
      expect(await answerTo(enroll({ body: { sectionId: last.id } }))).toBe(
        expected,
      );
    },
  );

  async function grading(weights, termFields?) {
    const { teacher, enrollment, assessments, sectionId } =
      await givenGradeBook(world, weights, termFields);
    const { grades } = teacher.api;
    return {
      teacher,
      save: (...values) => {
        const scores = values.map((score, index) => ({
          enrollmentId: enrollment.id,
          assessmentId: assessments[index].id,
          score,
        }));
        return answerTo(grades.saveScores({ body: { sectionId, scores } }));
      },
      submit: () => grades.submitGrades({ body: { sectionId } }),
      reopenAs: ({ api }) =>
        answerTo(
          api.grades.reopenGrades({ body: { sectionId, reason: 'Appeal' } }),
        ),
    };
  }

  it('checks the weights before the scores', async () => {
    expect(
      await answerTo((await grading({ Quiz: 30, Exam: 60 })).submit()),
    ).toBe('409 weights_total: Weights must total 100');
    expect(
      await answerTo((await grading({ Quiz: 40, Exam: 60 })).submit()),
    ).toBe('409 missing_scores: Scores are missing for Ana Ruiz');
  });

  it('locks submitted grades until the registrar reopens them', async () => {
    const book = await grading({ Quiz: 40, Exam: 60 });
    await book.save(4, 2.5);
    expect((await book.submit()).roster[0].result).toEqual({
      finalScore: 3.1,
      passed: true,
    });
    expect(await book.save(5)).toMatch('409 grades_locked');
    expect(await book.reopenAs(book.teacher)).toMatch('403 forbidden');
    expect(await book.reopenAs(await world.given.person(['registrar']))).toBe(
      'ok',
    );
    expect(await book.save(5)).toBe('ok');
  });

  it('takes no score while grading is closed', async () => {
    expect(
      await (await grading({ Exam: 100 }, { gradesOpen: false })).save(4),
    ).toMatch('409 grades_closed');
  });
});
