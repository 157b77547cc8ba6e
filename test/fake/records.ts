import { refuse } from '@splitstep/shared/api/errors';
import { PAGE_SIZE } from '@splitstep/shared/api/values';

let lastId = 0;

export const generateId = () => `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`;

/** Appends a record with a generated `id` and returns it. */
export function insertRecord(records, fields) {
  const record = { id: generateId(), ...fields };
  records.push(record);
  return record;
}

export const filterRecords = (records, filter) =>
  records.filter((record) => Object.entries(filter).every(([key, value]) => record[key] === value));

export const findRecord = (records, filter) => filterRecords(records, filter)[0];

export const requireRecord = (records, filter) =>
  findRecord(records, filter) ?? refuse('not_found');

export function getPage(records, cursor?: string) {
  const remaining = records.slice(records.findIndex(({ id }) => id === cursor) + 1);
  const items = remaining.slice(0, PAGE_SIZE);
  return { items, nextCursor: remaining.length > PAGE_SIZE ? items.at(-1).id : undefined };
}
