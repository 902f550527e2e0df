import { daysFromToday, outcomeOf, sharedWorld } from '../../../test/server';

const world = sharedWorld();
let registrar;
let registry;
beforeAll(async () => {
  registrar = await world.given.person(['registrar']);
  registry = registrar.api.registry;
});

describe('the institution', () => {
  const update = body => registry.updateInstitution({ body });

  it('takes its settings as people type them', async () => {
    await update({
      name: 'Universidad del Sur',
      currency: ' mxn',
      timeZone: 'américa/mexico city',
    });
    expect(await world.anonymous.api.registry.getInstitution()).toEqual({
      name: 'Universidad del Sur',
      currency: 'MXN',
      timeZone: 'America/Mexico_City',
      minCredits: 1,
      maxCredits: 10,
    });
  });

  it('offers each city and currency once, by name, and always those in use', async () => {
    await update({ timeZone: 'Etc/GMT+5', currency: 'ZZZ' });
    const { timeZones, currencies } = await registry.getChoices();
    const named = label => timeZones.filter(each => each.label === label);
    expect(named('Bogota')).toEqual([
      {
        value: 'America/Bogota',
        label: 'Bogota',
        detail: 'Colombia Standard Time · UTC-05:00',
      },
    ]);
    expect(named('Kolkata')[0].detail).toContain('UTC+05:30');
    expect(named('Buenos Aires')).toHaveLength(1);
    expect(named('GMT+5')).toHaveLength(1);
    expect(currencies).toEqual(
      expect.arrayContaining([
        { value: 'COP', label: 'Colombian Peso', detail: 'COP' },
        { value: 'ZZZ', label: 'ZZZ', detail: 'ZZZ' },
      ]),
    );
    expect(currencies.map(({ value }) => value)).not.toContain('MXP');
    await update({ timeZone: 'America/Bogota' });
  });

  it('refuses an unknown time zone and a reversed credit range', async () => {
    expect(await outcomeOf(update({ timeZone: 'Mars/Olympus' }))).toBe(
      'unknown_time_zone',
    );
    expect(await outcomeOf(update({ minCredits: 11 }))).toBe(
      'credit_range_reversed',
    );
  });
});

describe('a program', () => {
  it('needs a free code, and a director who holds the role', async () => {
    const teacher = await world.given.person(['teacher']);
    const create = fields =>
      outcomeOf(
        registry.createProgram({
          body: { code: 'sis', name: 'Systems', level: 'undergrad', ...fields },
        }),
      );
    expect(await create({ directorId: teacher.id })).toBe('not_a_director');
    expect(await create({})).toBe('ok');
    expect(await create({ code: ' SIS ' })).toBe('program_code_taken');
  });

  it('is listed for its director, with its newest published plan', async () => {
    const program = await world.given.program();
    const plan = await world.given.plan(program);
    await world.given.plan(program, { A: {} }, { version: 2, status: 'draft' });
    const { items } = await program.director.api.registry.listPrograms({
      query: { mine: true },
    });
    expect(items).toMatchObject([
      {
        id: program.id,
        currentPlanId: plan.id,
        directorName: program.director.fullName,
      },
    ]);
  });
});

describe('a term', () => {
  const create = (name, from, to) =>
    registry.createTerm({
      body: { name, start: daysFromToday(from), end: daysFromToday(to) },
    });
  const current = async () =>
    (await registry.listTerms({ query: {} })).items
      .filter(term => term.current)
      .map(term => term.name);

  it('is current while under way, or else when next, or else when last', async () => {
    await create('Past', -200, -100);
    expect(await current()).toEqual(['Past']);
    await create('Next', 100, 200);
    expect(await current()).toEqual(['Next']);
    await create('Now', -10, 50);
    expect(await current()).toEqual(['Now']);
  });

  it('starts with its windows closed, and logs their opening', async () => {
    const { id } = await create('Windows', 300, 400);
    expect(
      await registry.updateTerm({ params: { id }, body: { enrollOpen: true } }),
    ).toMatchObject({
      enrollOpen: true,
      gradesOpen: false,
      start: daysFromToday(300),
    });
    const { items } = await registrar.api.history.listHistory({
      query: { subjectId: id },
    });
    expect(items[0].changes).toEqual([
      { field: 'enrollOpen', old: false, new: true },
    ]);
  });

  it('needs real dates, in order', async () => {
    expect(await outcomeOf(create('Backwards', 9, 1))).toBe(
      'term_ends_before_start',
    );
    expect(
      await outcomeOf(
        registry.createTerm({
          body: { name: 'Odd', start: '2027-02-30', end: '2027-06-01' },
        }),
      ),
    ).toBe('invalid_date');
  });
});

describe('in SQL', () => {
  it.each(['institution', 'programs', 'terms', 'rooms'])(
    'only the registrar can change %s',
    async table => {
      await Promise.all([
        world.given.program(),
        world.given.room(),
        world.given.term(),
      ]);
      const other = await world.given.person([
        'student',
        'teacher',
        'director',
        'legal_officer',
      ]);
      const touch = `update ${table} set name = name returning id`;
      expect(await other.sql(touch)).toEqual([]);
      expect(await registrar.sql(touch)).not.toEqual([]);
    },
  );

  it.each(['programs', 'terms', 'rooms'])(
    'nobody can delete %s, and the anonymous cannot read them',
    async table => {
      await expect(registrar.sql(`delete from ${table}`)).rejects.toThrow(
        'permission denied',
      );
      expect(await world.anonymous.sql(`select from ${table}`)).toEqual([]);
    },
  );
});
