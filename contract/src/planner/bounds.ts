import type { Option } from './options';
import type { WeekFigures } from './ranking';

/** A timetable in the making. */
export interface Draft {
  placed: Option[];
  /** By weekday, when its classes start and end. Both are 0 on a free day. */
  from: number[];
  until: number[];
  /** Too few where classes on different dates share an hour, which keeps every bound true. */
  gapMinutes: number;
  /** The cost of all but the gaps. Further sections can only raise it. */
  firmCost: number;
}

/** What placing one more section would make of a draft. */
export interface Move extends Pick<Draft, 'gapMinutes' | 'firmCost'> {
  option: Option;
  /** Its own cost, less that of the draft's gaps that it could fill. */
  netCost: number;
  /** No timetable that follows from the move costs less. */
  bound: number;
}

/** A course's moves, with the least that any of them adds in each of three reckonings. */
interface Prospect {
  moves: Move[];
  ignoringGaps: number;
  fillingPresentGaps: number;
  fillingAnyGaps: number;
}

const FREE_WEEK = [0, 0, 0, 0, 0, 0, 0, 0];

export const EMPTY_DRAFT: Draft = {
  placed: [],
  from: FREE_WEEK,
  until: FREE_WEEK,
  gapMinutes: 0,
  firmCost: 0,
};

export function afterMove(
  draft: Draft,
  { option, gapMinutes, firmCost }: Move,
): Draft {
  const from = draft.from.slice();
  const until = draft.until.slice();
  option.stays.forEach(stay => {
    const day = stay.weekday;
    from[day] = until[day] ? Math.min(from[day] ?? 0, stay.from) : stay.from;
    until[day] = Math.max(until[day] ?? 0, stay.until);
  });
  return {
    placed: [...draft.placed, option],
    from,
    until,
    gapMinutes,
    firmCost,
  };
}

// The search spends its time here, and Hermes has no JIT: hence no iterators, and no calls to Math.
function prospectOf(
  draft: Draft,
  options: Option[],
  weights: WeekFigures,
): Prospect {
  const { from: starts, until: ends } = draft;
  const { days: dayWeight, gapMinutes: gapWeight } = weights;
  const moves: Move[] = [];
  let ignoringGaps = Infinity;
  let fillingPresentGaps = Infinity;
  let fillingAnyGaps = Infinity;

  for (let at = 0, option; (option = options[at]); at++) {
    const { stays, ownCost, classMinutes } = option;
    let gapMinutes = draft.gapMinutes - classMinutes;
    let firmCost = draft.firmCost + ownCost;
    let filled = 0;
    for (let day = 0, stay; (stay = stays[day]); day++) {
      const { weekday, from, until } = stay;
      const end = ends[weekday];
      if (end) {
        const start = starts[weekday] ?? 0;
        const growth =
          (from < start ? start - from : 0) + (until > end ? until - end : 0);
        gapMinutes += growth;
        filled += until - from > growth ? until - from - growth : 0;
      } else {
        gapMinutes += until - from;
        firmCost += dayWeight;
      }
    }
    const netCost = ownCost - filled * gapWeight;
    const atBest = ownCost - classMinutes * gapWeight;
    ignoringGaps = ownCost < ignoringGaps ? ownCost : ignoringGaps;
    fillingPresentGaps =
      netCost < fillingPresentGaps ? netCost : fillingPresentGaps;
    fillingAnyGaps = atBest < fillingAnyGaps ? atBest : fillingAnyGaps;
    moves[at] = { option, gapMinutes, firmCost, netCost, bound: 0 };
  }
  return { moves, ignoringGaps, fillingPresentGaps, fillingAnyGaps };
}

/**
 * For each course still to place, the moves that could lead to a cost under the ceiling. A later
 * class may fill a gap, so a bound credits each other course with the most that it could fill.
 */
export function promisingMoves(
  draft: Draft,
  courses: Option[][],
  weights: WeekFigures,
  ceiling: number,
): Move[][] {
  const gapWeight = weights.gapMinutes;
  const all = { ignoringGaps: 0, fillingPresentGaps: 0, fillingAnyGaps: 0 };
  const prospects = courses.map(options => {
    const prospect = prospectOf(draft, options, weights);
    all.ignoringGaps += prospect.ignoringGaps;
    all.fillingPresentGaps += prospect.fillingPresentGaps;
    all.fillingAnyGaps += prospect.fillingAnyGaps;
    return prospect;
  });

  return prospects.map(own => {
    const withNoGaps = all.ignoringGaps - own.ignoringGaps;
    const withPresentGaps =
      all.fillingPresentGaps -
      own.fillingPresentGaps +
      draft.gapMinutes * gapWeight;
    const withAnyGaps = all.fillingAnyGaps - own.fillingAnyGaps;
    return own.moves.filter(move => {
      move.bound =
        move.firmCost +
        Math.max(
          withNoGaps,
          withPresentGaps + move.netCost - move.option.ownCost,
          withAnyGaps + move.gapMinutes * gapWeight,
        );
      return move.bound < ceiling;
    });
  });
}
