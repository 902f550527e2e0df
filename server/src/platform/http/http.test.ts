import { outcomeOf, refusalOf, sharedWorld } from '../../../../test/server';

const world = sharedWorld();
let registrar;
beforeAll(async () => {
  registrar = await world.given.person(['registrar']);
});

const postRoom = (body, type = 'application/json') =>
  fetch(`${world.url}/rooms`, {
    method: 'POST',
    headers: {
      'content-type': type,
      authorization: `Bearer ${registrar.tokens.accessToken}`,
    },
    body,
  });

describe('a refusal', () => {
  it('names each faulty field, in the language asked for', async () => {
    const problem = await refusalOf(
      registrar.api.registry.createRoom({
        body: { name: '  ', capacity: 2.5 },
        headers: { 'accept-language': 'fr, es-CO;q=0.8, en;q=0.5' },
      }),
    );
    expect(problem).toEqual({
      status: 400,
      code: 'required',
      detail: 'Este dato es obligatorio',
      reasons: [
        { field: 'name', code: 'required', detail: 'Este dato es obligatorio' },
        {
          field: 'capacity',
          code: 'not_a_whole_number',
          detail: 'Escribe un número entero',
        },
      ],
    });
  });

  it.each([
    ['broken JSON', '{"name":', 400, 'malformed'],
    ['a NUL byte', '{"name":"a\\u0000","capacity":1}', 400, 'unprintable_text'],
    [
      'half a surrogate pair',
      '{"name":"a\\ud800","capacity":1}',
      400,
      'unprintable_text',
    ],
    [
      'deep nesting',
      `{"name":"a","capacity":1,"x":${'['.repeat(1e5)}${']'.repeat(1e5)}}`,
      400,
      'malformed',
    ],
    ['a huge number', '{"name":"a","capacity":1e12}', 400, 'too_high'],
    [
      'more than 1 MB',
      JSON.stringify({ name: 'a'.repeat(2 ** 20) }),
      413,
      'too_large',
    ],
  ])('answers %s', async (_what, body, status, code) => {
    const response = await postRoom(body);
    expect(response.status).toBe(status);
    expect(response.headers.get('content-type')).toContain(
      'application/problem+json',
    );
    expect(await response.json()).toMatchObject({ code });
  });
});

describe('a write with an Idempotency-Key', () => {
  const createRoom = (name, key) =>
    registrar.api.registry.createRoom({
      body: { name, capacity: 10 },
      headers: { 'idempotency-key': key },
    });

  it('is applied once, even when the repeats arrive together', async () => {
    const [first, ...repeats] = await Promise.all(
      [1, 2, 3].map(() => createRoom('Once', 'key-1')),
    );
    expect(repeats).toEqual([first, first]);
    expect(await outcomeOf(createRoom('Once', 'key-2'))).toBe(
      'room_name_taken',
    );
  });

  it('cannot reuse the key for something else', async () => {
    await createRoom('First', 'key-3');
    expect(await outcomeOf(createRoom('Second', 'key-3'))).toBe(
      'retry_key_reused',
    );
  });
});

describe('a field that a write does not take', () => {
  const updateMe = body => registrar.api.accounts.updateMe({ body });

  it.each([{ email: 'new@example.edu' }, { roles: [] }, { fulName: 'Typo' }])(
    'is refused by name, and the rest is undone: %j',
    async extra => {
      const refusal = await refusalOf(updateMe({ fullName: 'New', ...extra }));
      expect(refusal.reasons).toMatchObject([
        { code: 'not_writable', field: Object.keys(extra)[0] },
      ]);
      expect((await registrar.api.accounts.getMe()).fullName).not.toBe('New');
    },
  );

  it('passes when it says what the record holds', async () => {
    const changed = {
      ...(await registrar.api.accounts.getMe()),
      fullName: 'Whole',
    };
    expect(await updateMe(changed)).toEqual(changed);
  });

  it('is refused in a new record only if the record has such a field', async () => {
    const create = (email, extra) =>
      outcomeOf(
        registrar.api.people.createPerson({
          body: { email, fullName: 'Ana', roles: [], ...extra },
        }),
      );
    expect(await create('a@example.edu', { disabled: true })).toBe(
      'not_writable',
    );
    expect(await create('a@example.edu', { disabled: false, age: 3 })).toBe(
      'ok',
    );
  });
});

describe('a list', () => {
  it('pages without gaps or repeats while rows are added', async () => {
    for (const name of ['Hall B', 'hall á', 'Hall D', 'Hall C']) {
      await world.given.room({ name });
    }
    const listHalls = cursor =>
      registrar.api.registry.listRooms({
        query: { search: 'HALL', limit: 2, cursor },
      });
    const first = await listHalls(undefined);
    await world.given.room({ name: 'Hall 0' });
    const second = await listHalls(first.nextCursor);

    expect([...first.items, ...second.items].map(room => room.name)).toEqual([
      'hall á',
      'Hall B',
      'Hall C',
      'Hall D',
    ]);
    expect(second.nextCursor).toBeNull();
    expect(await outcomeOf(listHalls('nonsense'))).toBe('invalid_value');
  });

  it('takes % and _ in a search as text', async () => {
    await world.given.room({ name: '100% virtual' });
    const found = search =>
      registrar.api.registry.listRooms({ query: { search } });
    expect((await found('%')).items).toHaveLength(1);
    expect((await found('_')).items).toEqual([]);
  });
});
