import { isReasonCode, notices, role, routes } from '@aulario/contract';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { sampleInput } from '../../dev/sweeps/sampleInput';
import { outcomeOf, sharedWorld } from '../server';

const world = sharedWorld();

const everyRoute = Object.entries(routes).flatMap(([area, areaRoutes]) =>
  Object.entries(areaRoutes).map(([name, route]) => ({
    route,
    label: `${route.method} ${route.path}`,
    call: api => api[area][name](sampleInput(route)),
  })),
);

const PUBLIC_ROUTES = [
  'GET /calendar/:token/classes.ics',
  'GET /health',
  'GET /institution',
  'GET /open',
  'GET /openapi.json',
  'GET /verify',
  'POST /auth/code',
  'POST /auth/refresh',
  'POST /auth/reset-password',
  'POST /auth/sign-in',
];

const guarded = everyRoute.filter(
  ({ label }) => !PUBLIC_ROUTES.includes(label),
);

const namesFrom = async query =>
  (await query.execute(world.owner)).rows.map(row => row.name);

describe('every route', () => {
  it.each(guarded)(
    '$label refuses the anonymous, and an unknown token',
    async ({ call }) => {
      expect(await outcomeOf(call(world.anonymous.api))).toBe(
        'unauthenticated',
      );
      expect(await outcomeOf(call(world.apiWith(randomUUID())))).toBe(
        'unauthenticated',
      );
    },
  );

  it.each(guarded.filter(({ route }) => Array.isArray(route.access)))(
    '$label refuses every role that it does not list',
    async ({ route, call }) => {
      const outsider = await world.given.person(
        role.options.filter(each => !route.access.includes(each)),
      );
      expect(await outcomeOf(call(outsider.api))).toBe('forbidden');
    },
  );

  it('is described in OpenAPI', async () => {
    const { paths } = await world.anonymous.api.service.openApi();
    const described = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map(
        method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      ),
    );
    expect(described.sort()).toEqual(
      everyRoute.map(({ label }) => label).sort(),
    );
  });
});

describe('the database', () => {
  it('has row-level security on every table', async () => {
    expect(
      await namesFrom(
        sql`select tablename as name from pg_tables where schemaname = 'public' and not rowsecurity`,
      ),
    ).toEqual([]);
  });

  it("runs every view with its reader's rights", async () => {
    expect(
      await namesFrom(sql`
        select relname as name from pg_class
        where relkind = 'v' and relnamespace::regnamespace::text in ('public', 'app')
          and not coalesce(reloptions, '{}') @> '{security_invoker=true}'`),
    ).toEqual([]);
  });

  it('fixes the search path of every definer function', async () => {
    expect(
      await namesFrom(sql`
        select proname as name from pg_proc
        where prosecdef and not coalesce(proconfig, '{}') @> '{"search_path=public, pg_temp"}'`),
    ).toEqual([]);
  });

  it('gives the request role no privilege, and nothing of its own', async () => {
    const [requestRole] = await world.anonymous.sql(`
      select rolsuper or rolbypassrls or rolcreaterole or rolcreatedb as privileged,
        exists (select from pg_class where relowner = r.oid) as owns,
        exists (select from pg_auth_members where member = r.oid) as inherits,
        has_schema_privilege('internal', 'usage') or has_schema_privilege('graphile_worker', 'usage') as reaches_inside
      from pg_roles r where rolname = current_user`);
    expect(requestRole).toEqual({
      privileged: false,
      owns: false,
      inherits: false,
      reaches_inside: false,
    });
  });

  const literalsIn = pattern =>
    namesFrom(sql`
      select distinct (regexp_matches(prosrc, ${pattern}, 'g'))[1] as name
      from pg_proc where pronamespace::regnamespace::text in ('app', 'internal')`);

  // PostgreSQL resolves the names in a function's body only when it runs.
  it('calls only functions that exist', async () => {
    const called = await literalsIn(String.raw`\m((?:app|internal)\.\w+)\(`);
    const defined = await namesFrom(
      sql`select pronamespace::regnamespace || '.' || proname as name from pg_proc`,
    );
    expect(called).toContain('internal.caller');
    expect(called.filter(name => !defined.includes(name))).toEqual([]);
  });

  it('refuses only with reasons that the contract can put into words', async () => {
    const codes = await literalsIn(String.raw`(?:refuse\(|'code',)\s*'(\w+)'`);
    expect(codes).toContain('last_registrar');
    expect(codes.filter(code => !isReasonCode(code))).toEqual([]);
  });

  it('sends only notices that the contract can put into words', async () => {
    const kinds = await literalsIn(String.raw`notify\([^;]*?,\s*'(\w+)',`);
    expect(kinds).toContain('roles_changed');
    expect(kinds.filter(kind => !(kind in notices))).toEqual([]);
  });
});
