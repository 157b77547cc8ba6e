import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readClubFile } from '../read';

const example = readFileSync('docs/example-club.yaml', 'utf8');
const findLineNumber = (text) => example.slice(0, example.indexOf(text)).split('\n').length;

function listErrors(text) {
  try {
    readClubFile(text);
  } catch (error) {
    return error.message.split('\n');
  }
}

test('a closing time after midnight is parsed as minutes into the next day', () => {
  expect(readClubFile(example).file.hours[1]).toEqual({ days: [5], from: 390, to: 1470 });
});

test.each([
  ['US/Eastern', 'America/New_York'],
  ['america/argentina/buenos_aires', 'America/Argentina/Buenos_Aires'],
])('the time zone %s is stored as %s', (zone, expectedZone) => {
  expect(readClubFile(example.replace('America/Chicago', zone)).file.timezone).toBe(expectedZone);
});

test('amounts are parsed as minor units', () => {
  const { file } = readClubFile(example);

  expect(file.courts[0].peak[1].ratePerHour).toBe(4250);
  expect(file.plans[0].price).toBe(120_000);
});

test.each([
  ['CRLF', example.replaceAll('\n', '\r\n')],
  ['CR', example.replaceAll('\n', '\r')],
  ['no-break spaces', example.replaceAll(' ', '\u00A0')],
  ['a full-width letter in the slug', example.replace('slug: l', 'slug: ｌ')],
  ['a byte-order mark', `\uFEFF${example}`],
  ['decomposed accents', example.normalize('NFD')],
  ['an accent in a sport', example.replaceAll('sport: padel', 'sport: Pádel')],
  ['keys in capitals', example.replace(/\b[a-z]+(?=:\s)/gi, (key) => key.toUpperCase())],
  [
    'values in other letter case',
    example
      .replace(/\b(mon|tennis|true|year|east|league|lakeside$)\b/gm, (word) => word.toUpperCase())
      .replace(/USD|America\/Chicago|LAKESIDE7/g, (word) => word.toLowerCase()),
  ],
])('the file reads the same with %s', (_variant, text) => {
  expect(text).not.toBe(example);
  expect(readClubFile(text).file).toEqual(readClubFile(example).file);
});

test('text that looks like a number stays as it was written', () => {
  const { file } = readClubFile(example.replace('LAKESIDE7', '1e3').replace('VISOR-WHT', '007'));

  expect(file).toMatchObject({ joinCode: '1E3', products: [{ variants: [{ sku: '007' }, {}] }] });
});

test('every error is reported at once, with its line number', () => {
  const edits = [
    ['America/Chicago', 'CST', 'timezone must be a zone name such as America/New_York, not "CST"'],
    ['listed: true', 'Name: Again', 'Name is given twice'],
    ['refundPercentLate: 50', 'refundPercentLate: 150', 'from 0 to 100'],
    ["to: '22:00'", "to: '22:15'", 'to must be on the hour or the half hour'],
    ["to: '00:30'", "to: '06:30'", 'to is the same as from'],
    ['note: Indoor', 'notes: Indoor', 'unknown key "notes"'],
    ["[sat, sun], from: '09:00'", "[fri], from: '20:30'", 'peak entry 2 overlaps entry 1'],
    ['ratePerHour: 30.00', 'ratePerHour: 30.005', 'USD has 2 decimals'],
    [
      'covers: [east, west]',
      'covers: [east, north]',
      'the key of a court in this file, not "north"',
    ],
    ['ratePerHour: 16.00', 'ratePerHour: 16,50', 'a value with a comma needs quotes'],
    ['name: Pickleball West, ', '', 'name is missing'],
    ['https://lakeside.example/renee.jpg', 'renee.jpg', 'photoUrl must be an http or https'],
    ['sports: [tennis, pickleball]', 'sports: tennis', 'sports must be a list'],
    ['end: 2027-05-25', 'end: 2027-03-25', 'end is before start'],
    ['key: first-dinks', 'key: Spring-League', 'key "spring-league" is used twice'],
    ['start: 2027-04-10', 'start: 04/10/2027', 'start must be a date such as'],
    ['coach: renee', 'coach: rene', 'the key of a coach in this file'],
    ['VISOR-NVY', 'visor-wht', 'sku "visor-wht" is used twice'],
  ];
  let text = example;
  for (const [original, replacement] of edits) text = text.replace(original, replacement);

  expect(listErrors(text).map((error) => error.split(/: (.*)/, 2))).toEqual(
    edits.map(([original, , expectedMessage]) => [
      `Line ${findLineNumber(original)}`,
      expect.stringContaining(expectedMessage),
    ]),
  );
});

test.each([
  ['an unknown currency', example.replace('USD', 'dollars'), 'currency must be a currency code'],
  ['an empty file', '', 'The file is empty'],
  ['a period in the slug', example.replace('slug: lakeside', 'slug: lakeside.'), 'slug must be'],
  [
    'a tab',
    example.replace('  phone', '\tphone'),
    `Line ${findLineNumber('phone')}: indent with spaces`,
  ],
  ['an unresolved alias', example.replace('note: Indoor', 'note: *New'), 'needs quotes'],
  ['a Windows code page', Buffer.from(example, 'latin1').toString(), 'save the file as UTF-8'],
  [
    'a program without sessions',
    example.replace(/sessions:\n.*days: \[sat\].*/, 'sessions: []'),
    'sessions needs at least one entry',
  ],
  [
    'a session on no date',
    example.replace('days: [sat]', 'days: [sun]'),
    'days has no day between',
  ],
])('%s is reported', (_description, text, expectedMessage) => {
  expect(listErrors(text)).toContainEqual(expect.stringContaining(expectedMessage));
});

test("Sunday's peak past midnight overlaps Monday's", () => {
  const text = example.replace("from: '09:00', to: '12:00'", "from: '22:00', to: '18:00'");

  expect(listErrors(text)).toEqual([expect.stringContaining('overlaps')]);
});

const buildFileWhereEastCovers = (key) =>
  example
    .replace('covers: [east, west]', 'covers: [east]')
    .replace('key: east,', `key: east, covers: [${key}],`);

test('covers is transitive', () => {
  expect(readClubFile(buildFileWhereEastCovers('west')).file.courts[1].covers).toEqual([
    'east',
    'west',
  ]);
});

test('a cycle in covers is rejected', () => {
  expect(listErrors(buildFileWhereEastCovers('centre'))).toEqual([
    `Line ${findLineNumber('key: centre')}: key "centre" ends up covering itself`,
    `Line ${findLineNumber('key: east')}: key "east" ends up covering itself`,
  ]);
});
