import {
  afterMove,
  EMPTY_DRAFT,
  promisingMoves,
  type Draft,
  type Move,
} from './bounds';
import { sectionsClash, type Option } from './options';
import { weekCost, weekFigures, weightsOf } from './ranking';
import type { Preferences } from './schemas';

/** A step is one look at a section, or at a pair of classes. Below 0, a search was cut short. */
export interface Budget {
  steps: number;
}

interface Found {
  placed: Option[];
  cost: number;
}

/** What each course has left beside a section. Undefined as soon as one has nothing. */
function fittingBeside(
  placed: Option,
  courses: Move[][],
  budget: Budget,
): Option[][] | undefined {
  const { clashes } = placed;
  const left: Option[][] = [];
  for (let course = 0, moves; (moves = courses[course]); course++) {
    const fitting: Option[] = [];
    budget.steps -= moves.length;
    for (let at = 0, move; (move = moves[at]); at++) {
      const { option } = move;
      let clash = clashes[option.index];
      if (clash === undefined) {
        budget.steps -= placed.slots.length * option.slots.length;
        clash = sectionsClash(placed, option);
        clashes[option.index] = option.clashes[placed.index] = clash;
      }
      if (!clash) {
        fitting.push(option);
      }
    }
    if (fitting.length === 0) {
      return undefined;
    }
    left.push(fitting);
  }
  return left;
}

/**
 * The `count` cheapest clash-free ways to take one option of each course, by branch and bound.
 * It places the course with the fewest promising sections first, and tries its cheapest first.
 */
export function cheapest(
  courses: Option[][],
  preferences: Preferences,
  count: number,
  budget: Budget,
): Option[][] {
  const weights = weightsOf(preferences);
  const best: Found[] = [];
  let ceiling = Infinity;

  const byCostSoFar = (a: Move, b: Move): number =>
    a.firmCost -
    b.firmCost +
    (a.gapMinutes - b.gapMinutes) * weights.gapMinutes;

  function keep({ placed }: Draft): void {
    const classes = placed.flatMap(option => option.slots);
    const cost = weekCost(weekFigures(classes, preferences), weights);
    budget.steps -= classes.length ** 2;
    best.splice(best.filter(found => found.cost <= cost).length, 0, {
      placed,
      cost,
    });
    best.splice(count);
    ceiling = best[count - 1]?.cost ?? Infinity;
  }

  function complete(draft: Draft, unplaced: Option[][]): void {
    const later = promisingMoves(draft, unplaced, weights, ceiling);
    const moves = later.sort((a, b) => a.length - b.length).shift();
    if (!moves) {
      return keep(draft);
    }
    moves.sort(byCostSoFar).forEach(move => {
      const left =
        move.bound < ceiling &&
        budget.steps >= 0 &&
        fittingBeside(move.option, later, budget);
      if (left) {
        complete(afterMove(draft, move), left);
      }
    });
  }

  complete(EMPTY_DRAFT, courses);
  return best.map(found => found.placed);
}
