import fc from 'fast-check';
import { layOutWeek, shareOfHours } from './weekLayout';

const at = (weekday, startMin, endMin) => ({ weekday, startMin, endMin });
const overlap = (a, b) => a.startMin < b.endMin && b.startMin < a.endMin;

const anyTime = fc
  .tuple(
    fc.integer({ min: 1, max: 7 }),
    fc.integer({ min: 0, max: 95 }),
    fc.integer({ min: 1, max: 24 }),
  )
  .map(([weekday, start, length]) =>
    at(weekday, start * 15, Math.min(start + length, 96) * 15),
  );

const always = check =>
  fc.assert(
    fc.property(fc.array(anyTime, { maxLength: 40, size: 'max' }), times => {
      check(layOutWeek(times), times);
    }),
    { seed: 7 },
  );

it('places every time once, on its day and within the hours', () => {
  always(({ hours, days }, times) => {
    const placed = days.flatMap(({ weekday, blocks }) =>
      blocks.map(({ time }) => time).filter(time => time.weekday === weekday),
    );
    expect(placed).toHaveLength(times.length);
    expect(new Set(placed).size).toBe(times.length);
    expect(hours.at(-1)).toBeLessThan(24);
    expect(
      times.filter(
        time =>
          shareOfHours(hours, time.startMin) < 0 ||
          shareOfHours(hours, time.endMin) > 1,
      ),
    ).toEqual([]);
  });
});

it('shows Monday to Friday, and a weekend day only when it is used', () => {
  always(({ days }, times) => {
    const wanted = new Set([1, 2, 3, 4, 5, ...times.map(t => t.weekday)]);
    expect(days.map(day => day.weekday)).toEqual([...wanted].sort());
  });
});

it('never draws one block over another, nor narrows one that is alone', () => {
  always(({ days }) => {
    for (const { blocks } of days) {
      for (const block of blocks) {
        const beside = blocks.filter(
          other => other !== block && overlap(other.time, block.time),
        );
        expect(block.lane).toBeLessThan(block.lanes);
        expect(block.lanes === 1).toBe(beside.length === 0);
        expect(
          beside.filter(
            ({ lane, lanes }) => lane === block.lane || lanes !== block.lanes,
          ),
        ).toEqual([]);
      }
    }
  });
});

it('uses a lane again once it is free', () => {
  const [monday] = layOutWeek([
    at(1, 480, 720),
    at(1, 480, 600),
    at(1, 600, 720),
  ]).days;
  expect(monday.lanes).toBe(2);
  expect(monday.blocks.map(({ lane, lanes }) => [lane, lanes])).toEqual([
    [0, 2],
    [1, 2],
    [1, 2],
  ]);
});

it('opens at the hour of the first class', () => {
  expect(layOutWeek([at(2, 870, 960), at(4, 1200, 1290)]).hours).toEqual([
    14, 15, 16, 17, 18, 19, 20, 21,
  ]);
});
