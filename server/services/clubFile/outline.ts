import { z } from 'zod';
import { key, section } from './fields';
import { currency } from './values';

const partOf = <Shape extends z.ZodRawShape>(shape: Shape) => section(shape, z.unknown());

const anyKey = key.catch('');
const keyed = partOf({ key: anyKey, covers: z.array(anyKey).catch([]) });
const keyedList = z.array(keyed.catch({ key: '', covers: [] })).catch([]);

/**
 * What one part of the file needs to know of another. It is read first and forgives everything, so
 * that a mistake in one court hides no mistake in what refers to it.
 */
export const outlineSchema = partOf({
  policy: partOf({ currency }).nullable().catch(null),
  courts: keyedList,
  coaches: keyedList,
}).catch({ policy: null, courts: [], coaches: [] });

export type Outline = z.output<typeof outlineSchema>;

/** Every court lined on this one, directly or through another. */
export function coveredBy({ courts }: Outline, courtKey: string): string[] {
  const directlyOn = (outer: string) => courts.find((court) => court.key === outer)?.covers ?? [];
  const covered = new Set(directlyOn(courtKey));
  for (const inner of covered) directlyOn(inner).forEach((next) => covered.add(next));
  return [...covered].sort();
}
