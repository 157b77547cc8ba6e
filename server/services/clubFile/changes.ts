import { isDeepStrictEqual } from 'node:util';
import { formatMoney } from '@splitstep/shared/utils/money';
import type { Context } from '../core/context';

type Fields = Record<string, unknown>;
type Entry = Fields & { key: string; retired: boolean };

const CATALOGS = {
  court: 'courts',
  coach: 'coaches',
  plan: 'plans',
  pack: 'packProducts',
  product: 'products',
} as const;

const AMOUNTS = ['price', 'ratePerHour', 'ballMachineFeePerHour'];

/** All that a club file sets, but its programs. */
export async function takeSnapshot({ db }: Context, clubId: string) {
  const { contact, features, policy, ...club } = await db
    .selectFrom('clubs')
    .select(['name', 'timezone', 'joinCode', 'listed', 'hours', 'contact', 'features', 'policy'])
    .where('id', '=', clubId)
    .executeTakeFirstOrThrow();
  const catalogs = new Map<string, Entry[]>();
  for (const [noun, table] of Object.entries(CATALOGS)) {
    const rows = db.selectFrom(table).selectAll().where('clubId', '=', clubId);
    catalogs.set(noun, await rows.orderBy('position').execute());
  }
  const variants = db
    .selectFrom('variants')
    .select(['sku as key', 'label', 'retired', 'productId'])
    .where('clubId', '=', clubId);
  catalogs.set('variant', await variants.orderBy('position').execute());
  return { details: { ...club, ...contact, ...features, ...policy }, catalogs };
}

type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>;

function describeEdits(before: Fields, after: Fields, currency: string): string {
  const show = (field: string, value: unknown) =>
    AMOUNTS.includes(field)
      ? formatMoney(Number(value), currency, 'en')
      : (JSON.stringify(value ?? undefined) ?? 'none');
  return Object.keys({ ...before, ...after })
    .filter((field) => field !== 'position' && !isDeepStrictEqual(before[field], after[field]))
    .map((field) => {
      if (field === 'productId') return 'product';
      if (Array.isArray(before[field] ?? after[field])) return field;
      return `${field} ${show(field, before[field])} → ${show(field, after[field])}`;
    })
    .join(', ');
}

const currentKeys = (entries: Entry[]) =>
  new Set(entries.filter(({ retired }) => !retired).map(({ key }) => key));

function isReordered(before: Entry[], after: Entry[]): boolean {
  const [was, is] = [currentKeys(before), currentKeys(after)];
  return !isDeepStrictEqual(
    [...was].filter((key) => is.has(key)),
    [...is].filter((key) => was.has(key)),
  );
}

function describeCatalog(noun: string, before: Entry[], after: Entry[], currency: string) {
  const earlier = new Map(before.map((entry) => [entry.key, entry]));
  const changes = after.flatMap((entry) => {
    const thing = `${noun} ${entry.key}`;
    const was = earlier.get(entry.key);
    if (!was) return `Added ${thing}`;
    if (entry.retired !== was.retired) return `${entry.retired ? 'Retired' : 'Restored'} ${thing}`;
    const edits = describeEdits(was, entry, currency);
    return edits ? `Changed ${thing}: ${edits}` : [];
  });
  return isReordered(before, after) ? [...changes, `Reordered the ${noun} list`] : changes;
}

/** One line for each thing that differs. */
export function describeChanges(before: Snapshot, after: Snapshot): string[] {
  const { currency } = after.details;
  const edits = describeEdits(before.details, after.details, currency);
  return [
    ...(edits ? [`Changed the club: ${edits}`] : []),
    ...[...after.catalogs].flatMap(([noun, entries]) =>
      describeCatalog(noun, before.catalogs.get(noun) ?? [], entries, currency),
    ),
  ];
}
