import Papa from 'papaparse';
import { currencyDecimals } from '@splitstep/shared/utils/money';
import { wallTime } from '../../i18n/describeTime';
import type { ClubSetup } from '../core/context';
import type { LedgerEntry } from './ledger';

// Matches the cells that a spreadsheet would evaluate, except negative numbers.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;
// Excel needs the byte-order mark to decode the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

export function formatLedgerCsv({ policy, timezone }: ClubSetup, entries: LedgerEntry[]): string {
  const decimals = currencyDecimals(policy.currency);
  const formatDecimal = (minorUnits: number) => (minorUnits / 10 ** decimals).toFixed(decimals);
  const columns: Record<string, (entry: LedgerEntry) => string | null> = {
    Date: (entry) => wallTime(entry.createdAt, timezone, 'yyyy-MM-dd'),
    Time: (entry) => wallTime(entry.createdAt, timezone, 'HH:mm:ss'),
    Entry: (entry) => entry.type,
    Method: (entry) => entry.method,
    Member: (entry) => escapeAfterSemicolons(entry.memberName),
    For: (entry) => entry.checkoutKind,
    Item: (entry) => escapeAfterSemicolons(entry.checkoutLabel ?? ''),
    Amount: (entry) => formatDecimal(entry.amount),
    Currency: () => policy.currency,
    'Card money': (entry) => formatDecimal(entry.method === 'card' ? entry.amount : 0),
    'Desk money': (entry) => formatDecimal(entry.method === 'desk' ? entry.amount : 0),
    'Credit change': (entry) => formatDecimal(entry.creditChange),
    Status: (entry) => entry.status,
    'Card reference': (entry) => entry.providerRef,
    'Payment id': (entry) => entry.paymentId,
    'Entry id': (entry) => entry.id,
  };
  const rows = entries.map((entry) => Object.values(columns).map((getCell) => getCell(entry)));
  const csv = Papa.unparse([Object.keys(columns), ...rows], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

/** In locales with a decimal comma, Excel starts a new cell at every semicolon. */
function escapeAfterSemicolons(text: string): string {
  return text.replace(/;(?=[\s"]*[=+\-@])/g, ";'");
}
