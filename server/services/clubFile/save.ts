import { randomUUID } from 'node:crypto';
import { sql, type Insertable } from 'kysely';
import type { DB } from '../../database/schema';
import type { ClubContext } from '../core/context';
import type { Tx } from '../core/transaction';
import type { ClubFile } from './schema';

type Catalog = 'courts' | 'coaches' | 'plans' | 'packProducts' | 'products' | 'variants';

const json = JSON.stringify;

export const clubRow = (file: ClubFile) => ({
  slug: file.slug,
  name: file.name,
  timezone: file.timezone,
  joinCode: file.joinCode,
  listed: file.listed,
  contact: json(file.contact),
  features: json(file.features),
  policy: json(file.policy),
  hours: json(file.hours),
  revision: randomUUID(),
});

/** Makes these the table's current rows, in this order. The others stay, retired. */
async function publish<Table extends Catalog>(
  { db, club }: Tx<ClubContext>,
  table: Table,
  items: Omit<Insertable<DB[Table]>, 'clubId' | 'position'>[],
): Promise<void> {
  const catalog: Catalog = table;
  await sql`update ${sql.table(table)} set retired = true
    where club_id = ${club.id} and not retired`.execute(db);
  const rows = items.map((item, position) => ({
    ...(item as object),
    clubId: club.id,
    position,
    retired: false,
  }));
  if (!rows[0]) return;

  // The file's stock is only a new variant's opening count.
  const updates = Object.keys(rows[0])
    .filter((column) => column !== 'stock')
    .map((column) => [column, sql.ref(`excluded.${column}`)] as const);
  const identity = sql`club_id, ${sql.ref(table === 'variants' ? 'sku' : 'key')}`;
  await db
    .insertInto(catalog)
    .values(rows)
    .onConflict((conflict) =>
      conflict.expression(identity).doUpdateSet(Object.fromEntries(updates)),
    )
    .execute();
}

/** Gives each key the id that it has had all along, or a new one. */
function idsByKey(known: { key: string; id: string }[]): (key: string) => string {
  const ids = new Map(known.map(({ key, id }) => [key, id]));
  return (key) => {
    const id = ids.get(key) ?? randomUUID();
    ids.set(key, id);
    return id;
  };
}

async function saveResources(tx: Tx<ClubContext>, file: ClubFile): Promise<void> {
  const courtId = idsByKey(tx.club.courts);
  const coachId = idsByKey(tx.club.coaches);
  const courts = file.courts.map((court) => ({
    ...court,
    id: courtId(court.key),
    peak: json(court.peak),
    covers: court.covers.map(courtId),
  }));
  const coaches = file.coaches.map((coach) => ({
    ...coach,
    id: coachId(coach.key),
    hours: coach.hours && json(coach.hours),
  }));
  const ids = [...courts, ...coaches].map(({ id }) => id);
  await sql`insert into resources (id, club_id) select unnest(${ids}::uuid[]), ${tx.club.id}
    on conflict do nothing`.execute(tx.db);
  await publish(tx, 'courts', courts);
  await publish(tx, 'coaches', coaches);
}

async function saveShop(tx: Tx<ClubContext>, { products }: ClubFile): Promise<void> {
  const known = await tx.db
    .selectFrom('products')
    .leftJoin('variants', 'productId', 'products.id')
    .select(['products.id', 'key', 'sku'])
    .where('products.clubId', '=', tx.club.id)
    .execute();
  const productId = idsByKey(known);
  // Orders name a SKU as it was first spelled.
  const spellings = new Map(known.map(({ sku }) => [sku?.toLowerCase(), sku]));

  await publish(
    tx,
    'products',
    products.map(({ variants, ...product }) => ({ ...product, id: productId(product.key) })),
  );
  await publish(
    tx,
    'variants',
    products.flatMap(({ key, variants }) =>
      variants.map((variant) => ({
        ...variant,
        sku: spellings.get(variant.sku.toLowerCase()) ?? variant.sku,
        productId: productId(key),
      })),
    ),
  );
}

/** Writes all of the file but its programs over `tx.club`. */
export async function saveClub(tx: Tx<ClubContext>, file: ClubFile): Promise<void> {
  await tx.db.updateTable('clubs').set(clubRow(file)).where('id', '=', tx.club.id).execute();
  await saveResources(tx, file);
  await publish(tx, 'plans', file.plans);
  await publish(tx, 'packProducts', file.packs);
  await saveShop(tx, file);
}
