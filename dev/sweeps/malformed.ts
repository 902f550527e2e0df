import type { Role, Route } from '@aulario/contract';
import sharp from 'sharp';
import { openSession } from '../../server/src/accounts/sessions';
import type { Demo, Installation } from '../demo/demo';
import { chance, cycle } from '../seededRandom';
import { choosing, readKnownIds, type KnownIds } from './knownIds';
import { ODD_FILES, oddValues } from './oddValues';
import { everyRoute, labelOf, sendProbe, type Probe } from './probe';
import {
  sampleInput,
  type Chooser,
  type Place,
  type Schema,
} from './sampleInput';

export interface SweepOptions {
  seed: number;
  /** How many callers and records to try for a request that the route accepts. */
  tries: number;
  /** How many spoiled copies of that request to send. */
  perRoute: number;
}

export interface SweepReport {
  sent: number;
  /** Routes that never got past "not found", "forbidden" or the contract's checks. */
  unreached: string[];
  /** Each request that ended in a server error. */
  faults: string[];
}

interface Start {
  probe: Probe;
  chooser: Chooser;
  accessToken: string;
  depth: number;
}

const ROLES: Role[] = [
  'student',
  'director',
  'teacher',
  'registrar',
  'legal_officer',
  'research_officer',
];

const DEPTHS: Record<number, number> = {
  400: 0,
  401: 1,
  403: 1,
  404: 1,
  409: 2,
};
const ACCEPTED = 3;

type Tree = Record<string | number, unknown> | undefined;

function valueAt(tree: unknown, place: Place): unknown {
  return place.reduce((branch, key) => (branch as Tree)?.[key], tree);
}

/** A copy of `tree` with `value` at the place. Missing branches come from `full`. */
function replaced(
  tree: unknown,
  full: unknown,
  [key, ...rest]: Place,
  value: unknown,
): unknown {
  if (key === undefined) {
    return value;
  }
  const branch = (tree ?? full) as Tree;
  return Object.assign(Array.isArray(branch) ? [] : {}, branch, {
    [key]: replaced(branch?.[key], valueAt(full, [key]), rest, value),
  });
}

function spoiledCopies(route: Route, { probe, chooser }: Start): Probe[] {
  const places: [Schema, Place][] = [];
  const full = sampleInput(route, {
    ...chooser,
    includes: () => true,
    visit: (...found) => places.push(found),
  });
  return [
    ...places.flatMap(([schema, place]) =>
      oddValues(schema, place, valueAt(probe, place) ?? valueAt(full, place))
        .filter(() => place.length > 1 || place[0] === 'body')
        .map(value => replaced(probe, full, place, value) as Probe),
    ),
    ...(route.upload ? ODD_FILES : []).map(file => ({ ...probe, file })),
  ];
}

/** Up to half of the copies chosen pass the contract, since only those reach the database. */
function chosenCopies(
  route: Route,
  copies: Probe[],
  { seed, perRoute }: SweepOptions,
): Probe[] {
  const shuffled = copies
    .map((probe, index) => ({
      probe,
      order: chance(seed, labelOf(route), index),
    }))
    .sort((a, b) => a.order - b.order)
    .slice(0, perRoute * 10)
    .map(({ probe }) => probe);
  const passing = shuffled.filter(probe =>
    (['params', 'query', 'body'] as const).every(
      part => route[part]?.safeParse(probe[part]).success ?? true,
    ),
  );
  return [...new Set([...passing.slice(0, perRoute / 2), ...shuffled])].slice(
    0,
    perRoute,
  );
}

// Removals come late, and changes of who may do what last, so that each route finds its records.
function stageOf({ method, path }: Route): number {
  const stages = ['GET', 'PATCH', 'PUT', 'POST', 'DELETE'];
  return /^\/(users|programs)\/:id(\/roles)?$/.test(path)
    ? stages.length
    : stages.indexOf(method);
}

/** Sends malformed requests to every route of the demo university, which it leaves in disorder. */
export async function sweepMalformed(
  installation: Installation,
  logins: Demo['logins'],
  options: SweepOptions,
): Promise<SweepReport> {
  const report: SweepReport = { sent: 0, unreached: [], faults: [] };
  const known = new Map<string, KnownIds>();
  for (const { id } of Object.values(logins)) {
    known.set(id, await readKnownIds(installation.db, id));
  }
  const photo = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  const file = new File([new Uint8Array(photo)], 'photo.png');

  async function send(
    route: Route,
    token: string,
    probe: Probe,
  ): Promise<number> {
    const { status } = await sendProbe(
      installation.apiUrl,
      token,
      route,
      probe,
    );
    report.sent += 1;
    if (status >= 500) {
      report.faults.push(
        `${status} ${labelOf(route)} ${JSON.stringify(probe).slice(0, 400)}`,
      );
    }
    return status;
  }

  async function furthestStart(route: Route, tries: number): Promise<Start> {
    const roles = typeof route.access === 'string' ? ROLES : route.access;
    const { id } = logins[cycle(roles, options.seed + tries)];
    const { accessToken } = await openSession(installation, id);
    const chooser = choosing(
      known.get(id) ?? {},
      route,
      `${options.seed} ${tries}`,
    );
    const probe = {
      ...sampleInput(route, chooser),
      ...(route.upload && { file }),
    };
    const depth = DEPTHS[await send(route, accessToken, probe)] ?? ACCEPTED;
    const other =
      depth < ACCEPTED && tries > 1 && (await furthestStart(route, tries - 1));
    return other && other.depth > depth
      ? other
      : { probe, chooser, accessToken, depth };
  }

  for (const route of [...everyRoute].sort((a, b) => stageOf(a) - stageOf(b))) {
    const start = await furthestStart(route, options.tries);
    if (start.depth < ACCEPTED - 1) {
      report.unreached.push(labelOf(route));
    }
    for (const probe of chosenCopies(
      route,
      spoiledCopies(route, start),
      options,
    )) {
      await send(route, start.accessToken, probe);
    }
  }
  return report;
}
