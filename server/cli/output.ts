import { formatMoney } from '@splitstep/shared/utils/money';
import type { ClubContext } from '../services/core/context';

/** Replaces the characters that could move the cursor, break the line or reverse the text. */
export const sanitizeLine = (line: string): string =>
  line.replace(/[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu, '\uFFFD');

export const formatAmount = ({ club }: ClubContext, minorUnits: number): string =>
  formatMoney(minorUnits, club.policy.currency, 'en');

export const formatCount = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

type TableRow = Record<string, string | number | null>;

/** Aligned columns under a header made of the rows' keys, or `emptyMessage` for no rows. */
export function formatTable(rows: TableRow[], emptyMessage: string): string[] {
  if (!rows[0]) return [emptyMessage];
  const header = Object.keys(rows[0]);
  const lines = [header, ...rows.map((row) => header.map((column) => String(row[column] ?? '')))];
  const columnWidths = header.map((_column, index) =>
    Math.max(...lines.map((cells) => cells[index]?.length ?? 0)),
  );
  return lines.map((cells) =>
    cells
      .map((cell, index) => cell.padEnd(columnWidths[index] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}
