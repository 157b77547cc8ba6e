import { overlaps, type TimeRange } from './instant';

function cutOut(range: TimeRange, hole: TimeRange): TimeRange[] {
  if (!overlaps(range, hole)) return [range];
  const sides = [
    { start: range.start, end: hole.start },
    { start: hole.end, end: range.end },
  ];
  return sides.filter(({ start, end }) => start < end);
}

/** What is left of a range around the holes, in order. */
export const rangesAround = ({ start, end }: TimeRange, holes: TimeRange[]): TimeRange[] =>
  holes.reduce((left, hole) => left.flatMap((range) => cutOut(range, hole)), [{ start, end }]);
