type Part = string | false | null | undefined;

/** "Padel 2 · 90 min", leaving out the parts that are missing. */
export const dotted = (...parts: Part[]): string => parts.filter(Boolean).join(' · ');

/** The same for a screen reader, which pauses at commas. */
export const spoken = (...parts: Part[]): string => parts.filter(Boolean).join(', ');

const wordsOf = (name: string) => name.trim().split(/\s+/);

export const firstName = (name: string): string => wordsOf(name)[0] ?? '';

export const initial = (name: string): string => ([...name.trim()][0] ?? '').toUpperCase();

export function initials(name: string): string {
  const [first = '', ...rest] = wordsOf(name);
  return initial(first) + initial(rest.at(-1) ?? '');
}
