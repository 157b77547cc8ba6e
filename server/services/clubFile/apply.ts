import { randomUUID } from 'node:crypto';
import { parse } from 'yaml';
import { z } from 'zod';
import { lockResources } from '../claims/claims';
import { loadClub } from '../clubs/setup';
import type { Context } from '../core/context';
import { tellClub } from '../core/signals';
import { transact } from '../core/transaction';
import { clubFileSchema } from './schema';

/** Makes the database match a club file, in one transaction. */
export function applyClubFile(ctx: Context, text: string): Promise<{ clubId: string }> {
  const raw: unknown = parse(text);
  const { currency } = z.object({ policy: z.object({ currency: z.string() }) }).parse(raw).policy;
  const { courts, coaches, plans, packs, programs, products, ...file } =
    clubFileSchema(currency).parse(raw);
  const json = JSON.stringify;

  return transact(ctx, async (tx) => {
    const { db } = tx;
    const details = {
      ...file,
      contact: json(file.contact),
      features: json(file.features),
      policy: json(file.policy),
      hours: json(file.hours),
      revision: randomUUID(),
    };
    const { clubId } = await db
      .insertInto('clubs')
      .values(details)
      .onConflict((on) => on.column('slug').doUpdateSet(details))
      .returning('id as clubId')
      .executeTakeFirstOrThrow();
    const before = await loadClub(tx, clubId);
    await lockResources(
      tx,
      [...before.courts, ...before.coaches].map(({ id }) => id),
    );
    for (const table of [
      'courts',
      'coaches',
      'plans',
      'packProducts',
      'products',
      'variants',
    ] as const) {
      await db.updateTable(table).set({ retired: true }).where('clubId', '=', clubId).execute();
    }
    async function resourceIds(wanted: { key: string }[], known: { id: string; key: string }[]) {
      const ids = new Map(known.map(({ key, id }) => [key, id]));
      for (const { key } of wanted.filter((one) => !ids.has(one.key))) {
        const id = randomUUID();
        await db.insertInto('resources').values({ id, clubId }).execute();
        ids.set(key, id);
      }
      return (key: string) => z.string().parse(ids.get(key));
    }
    const courtId = await resourceIds(courts, before.courts);
    const coachId = await resourceIds(coaches, before.coaches);
    const placed = <Item>(items: Item[]) =>
      items.map((item, position) => ({ ...item, clubId, position, retired: false }));
    const byKey = ['clubId', 'key'] as const;

    for (const court of placed(courts)) {
      const row = {
        ...court,
        id: courtId(court.key),
        peak: json(court.peak),
        covers: court.covers.map(courtId),
      };
      await db
        .insertInto('courts')
        .values(row)
        .onConflict((on) => on.columns(byKey).doUpdateSet(row))
        .execute();
    }
    for (const coach of placed(coaches)) {
      const row = { ...coach, id: coachId(coach.key), hours: coach.hours && json(coach.hours) };
      await db
        .insertInto('coaches')
        .values(row)
        .onConflict((on) => on.columns(byKey).doUpdateSet(row))
        .execute();
    }
    for (const row of placed(plans)) {
      await db
        .insertInto('plans')
        .values(row)
        .onConflict((on) => on.columns(byKey).doUpdateSet(row))
        .execute();
    }
    for (const row of placed(packs)) {
      await db
        .insertInto('packProducts')
        .values(row)
        .onConflict((on) => on.columns(byKey).doUpdateSet(row))
        .execute();
    }
    for (const { variants, ...row } of placed(products)) {
      const { productId } = await db
        .insertInto('products')
        .values(row)
        .onConflict((on) => on.columns(byKey).doUpdateSet(row))
        .returning('id as productId')
        .executeTakeFirstOrThrow();
      for (const { stock, ...variant } of placed(variants)) {
        await db
          .insertInto('variants')
          .values({ ...variant, productId, stock })
          .onConflict((on) => on.columns(['clubId', 'sku']).doUpdateSet({ ...variant, productId }))
          .execute();
      }
    }
    tellClub(tx, clubId, 'club');
    return { clubId };
  });
}
