import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { backendForFile } from '../../../test/support/backendForFile';
import { createClub } from '../../../test/support/club';
import { createCommandRunner } from '../../../test/support/clubCommand';

const backend = await backendForFile();
const { runCommand, readFile, writeFile } = createCommandRunner(backend);

async function exportRows({ slug }, ...options) {
  const { stdout } = await runCommand(['export', slug, `${slug}.csv`, ...options]);
  const { data: rows } = Papa.parse(readFile(`${slug}.csv`), {
    header: true,
    skipEmptyLines: true,
  });
  return { stdout, rows };
}

test('the export has one row per desk credit, payment and refund', async () => {
  const club = await createClub(backend);
  const member = await club.addMember({ credit: 10_000 });
  await member.book({ court: 'padel-2' }, 'card');
  const { id } = await member.book({ court: 'padel-1' }, 'credit');
  await member.call('cancelBooking', { id });

  const { stdout, rows } = await exportRows(club);

  expect(rows.map((row) => [row.Entry, row.Method, row.Amount, row['Credit change']])).toEqual([
    ['desk credit', 'desk', '100.00', '100.00'],
    ['payment', 'card', '50.00', '0.00'],
    ['payment', 'credit', '40.00', '-40.00'],
    ['refund', 'credit', '-40.00', '40.00'],
  ]);
  expect(stdout).toContain('Net of refunds: $50.00 by card, $100.00 at the desk.');
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1+1', "'+1+1"],
  ['-1+1', "'-1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['Ana;=1+1;', "Ana;'=1+1;"],
  ['Inés "Ace", Jr.', 'Inés "Ace", Jr.'],
])('the name %s stays text', async (name, expectedCell) => {
  const club = await createClub(backend);
  await club.addMember({ name, credit: 100 });

  expect((await exportRows(club)).rows).toMatchObject([{ Member: expectedCell }]);
});

test.each([
  ['JPY', '3000'],
  ['KWD', '3.000'],
])('amounts have the decimals of %s', async (currency, expectedAmount) => {
  const club = await createClub(backend, { policy: { currency } });
  await club.addMember({ credit: 3000 });

  expect((await exportRows(club)).rows).toMatchObject([{ Amount: expectedAmount }]);
});

test("--from and --to are inclusive days in the club's time zone", async () => {
  const club = await createClub(backend);
  for (const time of ['03-01 23:59', '03-02 00:00', '03-02 23:59', '03-03 00:00']) {
    backend.clock.set(club.at(`2027-${time}`));
    await club.addMember({ credit: 100 });
  }

  const { rows } = await exportRows(club, '--from', '2027-03-02', '--to', '2027-03-02');

  expect(rows).toMatchObject([
    { Date: '2027-03-02', Time: '00:00:00' },
    { Date: '2027-03-02', Time: '23:59:00' },
  ]);
});

test('an existing file is not overwritten', async () => {
  const club = await createClub(backend);
  writeFile('march.csv', 'original');

  const result = await runCommand(['export', club.slug, 'march.csv']);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('already exists') });
  expect(readFile('march.csv')).toBe('original');
});
