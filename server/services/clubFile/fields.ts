// The file's values all arrive as text, so that YAML never turns 007 into 7 or 32.10 into a float.
// A message continues a sentence that starts with the field's name.
import { z } from 'zod';

/** Text as the file's own words compare: without case or accents. */
export const fold = (word: string): string =>
  word.normalize('NFD').replace(/\p{M}/gu, '').trim().toLowerCase();

const spelledAs = (names: readonly string[], word: string) =>
  names.find((name) => fold(name) === fold(word)) ?? word;

const anyOf = (names: readonly string[]) =>
  new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(names);

const isMapping = (value: unknown): value is object =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A mapping with these keys in any letter case, and no other. One left empty counts as absent. */
export function section<Shape extends z.ZodRawShape>(shape: Shape, others: z.ZodType = z.never()) {
  const names = Object.keys(shape);
  const respell = (mapping: object) =>
    Object.fromEntries(
      Object.entries(mapping).map(([name, value]) => [spelledAs(names, name), value ?? undefined]),
    );
  const mapping = z.object(shape, {
    error: ({ code }) => (code === 'unrecognized_keys' ? `use ${anyOf(names)}` : undefined),
  });
  return z.preprocess(
    (value) => (isMapping(value) ? respell(value) : value),
    mapping.catchall(others) as z.ZodType as typeof mapping,
  );
}

export const list = <Item extends z.ZodType>(item: Item) => z.array(item).default([]);

export const someOf = <Item extends z.ZodType>(item: Item) =>
  z.array(item).min(1, 'needs at least one entry');

export const orNull = <Value extends z.ZodType>(value: Value) => value.nullable().default(null);

export const distinct = <Item>(items: Item[]): Item[] => [...new Set(items)];

/** Text turned into a value by `read`, which gives undefined for what is not `expected`. */
export const written = <Value>(expected: string, read: (text: string) => Value | undefined) =>
  z.string().transform((text, ctx) => {
    const value = read(text.trim());
    if (value === undefined) ctx.addIssue(`must be ${expected}, not "${text}"`);
    return value ?? z.NEVER;
  });

export const oneOf = <const Name extends string>(names: readonly Name[]) =>
  written(anyOf(names), (text) => names.find((name) => fold(name) === fold(text)));

export const flag = written('true or false', (text) => z.stringbool().safeParse(text).data);

export const whole = (min: number, max: number) =>
  written(`a whole number from ${min} to ${max}`, (text) =>
    /^[+-]?\d+$/.test(text) && Number(text) >= min && Number(text) <= max
      ? Number(text)
      : undefined,
  );

export const paragraphs = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength, `is longer than ${maxLength} characters`)
    .regex(/^(\n|\t|[^\p{Cc}\p{Cs}])*$/u, 'holds a control character');

export const text = (maxLength: number) =>
  paragraphs(maxLength)
    .min(1, 'is empty')
    .regex(/^[^\n\t]*$/, 'must be on one line');

/** What names a thing from one apply to the next. */
export const key = text(64).toLowerCase();

/** For one reading of one file: it remembers what it has seen. */
export function unique(value: z.ZodString) {
  const seen = new Set<string>();
  return value.superRefine((name, ctx) => {
    if (seen.has(name.toLowerCase())) ctx.addIssue(`"${name}" is used twice`);
    seen.add(name.toLowerCase());
  });
}
