import Papa from 'papaparse';
import { refuse } from '@splitstep/shared/api/errors';
import { line } from '@splitstep/shared/api/schemas/common';
import type { Standing } from '@splitstep/shared/api/types';
import { MAX_NAME_LENGTH } from '@splitstep/shared/api/values';

type Entry = Omit<Standing, 'rank'>;

const COLUMNS = ['participant', 'played', 'won', 'lost', 'points'] as const;
type Column = (typeof COLUMNS)[number];

/** What else a column may be called. Where a file has several, the earliest here is taken. */
const OTHER_NAMES: Record<Column, string[]> = {
  participant: [
    'participantname',
    'team',
    'teamname',
    'player',
    'playername',
    'name',
    'equipo',
    'pareja',
    'jugador',
  ],
  played: ['matchesplayed', 'gamesplayed', 'jugados', 'pld', 'mp', 'gp', 'pj', 'p'],
  won: ['wins', 'ganados', 'pg', 'w'],
  lost: ['losses', 'perdidos', 'pp', 'l'],
  points: ['puntos', 'pts'],
};

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_ROWS = 1000;
const MAX_PROBLEMS = 20;
// A spreadsheet may write 7 as 7.00 or 7,00. Three zeros could as well mean thousands.
const WHOLE_NUMBER = /^([+-]?\d{1,6})([.,]00?)?$/;
const SCIENTIFIC_NUMBER = /^[+-]?\d([.,]\d+)?e\+?0?[0-5]$/i;
const ACCOUNTING_NEGATIVE = /^\((.+)\)$/;

/** Accepts the spreadsheet formats 7, 7.00, 7E+00 and (7) for -7. Returns NaN for anything else. */
function parseInteger(cell: string): number {
  const text = cell.replace('−', '-').replace(ACCOUNTING_NEGATIVE, '-$1');
  if (!SCIENTIFIC_NUMBER.test(text)) return Number(WHOLE_NUMBER.exec(text)?.[1]);
  const value = Number(text.replace(',', '.'));
  return Number.isInteger(value) ? value : NaN;
}

function reject(problems: string[]): never {
  refuse('standings_not_valid', { problems: problems.slice(0, MAX_PROBLEMS).join('\n') });
}

const tidy = (cell: string) => cell.normalize().replace(/\s+/g, ' ').trim();

/** Every place in the row that is headed as this column. */
function placesOf(column: Column, row: string[]): number[] {
  const headings = row.map((cell) => cell.toLowerCase().replace(/[\s_.:-]/g, ''));
  const name = [column, ...OTHER_NAMES[column]].find((one) => headings.includes(one));
  return [...headings.keys()].filter((at) => headings[at] === name);
}

const missingFrom = (row: string[]) =>
  COLUMNS.filter((column) => placesOf(column, row).length === 0);

/** Guessing the separator from the first lines fails under a title, so the header decides it. */
function findTable(text: string) {
  let missing: readonly Column[] = COLUMNS;
  for (const delimiter of SEPARATORS) {
    const { data: rows, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
      delimiter,
      transform: tidy,
    });
    for (const [headerAt, header] of rows.entries()) {
      const lacking = missingFrom(header);
      if (lacking.length === 0) return { rows, errors, header, headerAt };
      if (lacking.length < missing.length) missing = lacking;
    }
  }
  reject([
    `No header row names the ${missing.length > 1 ? 'columns' : 'column'} ${missing.join(', ')}.`,
  ]);
}

/** The row as an entry, or what is wrong with it. */
function readRow(cells: string[], header: string[]): Entry | string {
  const readCell = (column: Column) => cells[placesOf(column, header)[0] ?? -1] ?? '';
  const readNumber = (column: Column) => parseInteger(readCell(column));

  if (cells.slice(header.length).some(Boolean)) {
    return 'it has more cells than the header. Put quotes around a name that holds a separator';
  }
  const participantName = readCell('participant');
  if (!line(MAX_NAME_LENGTH).min(1).safeParse(participantName).success) {
    return `the participant needs a name of 1 to ${MAX_NAME_LENGTH} plain characters`;
  }
  for (const column of COLUMNS.slice(1)) {
    if (Number.isNaN(readNumber(column)))
      return `${column} must be a whole number, not "${readCell(column)}"`;
    if (column !== 'points' && readNumber(column) < 0) return `${column} can't be below 0`;
  }
  const [played, won, lost] = [readNumber('played'), readNumber('won'), readNumber('lost')];
  if (won + lost > played) return `${won} won and ${lost} lost are more than ${played} played`;
  return { participantName, played, won, lost, points: readNumber('points') };
}

/** Reads a spreadsheet's CSV, or refuses with each bad row by its number in the spreadsheet. */
export function readStandingsFile(text: string): Entry[] {
  if (/[\0\uFFFD]/.test(text)) reject(['It is not UTF-8 text. Save it as "CSV UTF-8".']);
  const { rows, errors, header, headerAt } = findTable(text);
  const [misquoted] = errors;
  if (misquoted) reject([`Row ${(misquoted.row ?? 0) + 1}: a quotation mark is out of place.`]);
  const repeated = COLUMNS.find((column) => placesOf(column, header).length > 1);
  if (repeated) reject([`Row ${headerAt + 1}: two columns are headed ${repeated}.`]);

  const entries = new Map<string, Entry>();
  const problems: string[] = [];
  for (const [at, cells] of rows.entries()) {
    if (at <= headerAt || !cells.some(Boolean)) continue;
    const entry = readRow(cells, header);
    if (typeof entry === 'string') {
      problems.push(`Row ${at + 1}: ${entry}.`);
    } else if (/^(grand )?totals?:?$/i.test(entry.participantName)) {
      problems.push(`Row ${at + 1}: a row of totals would be ranked. Remove it.`);
    } else if (entries.has(entry.participantName.toLowerCase())) {
      problems.push(`Row ${at + 1}: ${entry.participantName} is listed twice.`);
    } else {
      entries.set(entry.participantName.toLowerCase(), entry);
    }
  }
  if (problems.length > 0) reject(problems);
  if (entries.size === 0 || entries.size > MAX_ROWS) {
    reject([`It needs 1 to ${MAX_ROWS} rows under its header, and has ${entries.size}.`]);
  }
  return [...entries.values()];
}
