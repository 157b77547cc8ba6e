import { expect, test } from 'vitest';
import { readStandingsFile } from '../standingsFile';

const HEADER = 'participant,played,won,lost,points';
const PLAIN = `${HEADER}\nPeña / Muñoz,7,6,1,18\n=1+1,7,0,6,-1\n`;

test.each([
  ['commas', PLAIN],
  ['semicolons', PLAIN.replaceAll(',', ';')],
  ['tabs', PLAIN.replaceAll(',', '\t')],
  ['a byte-order mark and CRLF', `\uFEFF${PLAIN.replaceAll('\n', '\r\n')}`],
  ['decomposed accents', PLAIN.normalize('NFD')],
  [
    'a title with a comma above semicolons',
    `Winter league, week 7\n\n${PLAIN.replaceAll(',', ';')}`,
  ],
  ['empty rows', PLAIN.replaceAll('\n', '\n\n,,,,\n')],
  [
    'other case, order, spaces and extra columns',
    '#, POINTS ,Lost,Won,Played,Participant,Notes\n1,18,1,6,7, Peña / Muñoz ,\n2,-1,6,0,7,=1+1,"late, twice"',
  ],
  ["the app's headings and decimals", 'Team;P;W;L;Pts\nPeña / Muñoz;7;6;1;18,00\n=1+1;7.0;0;6;−1'],
  [
    'scientific and accounting formats',
    'Team,MP,W,L,Pts\nPeña / Muñoz,7E+00,6,1,1.8E+01\n=1+1,7,0,6,(1)',
  ],
])('a file with %s reads the same', (_name, text) => {
  expect(readStandingsFile(text)).toEqual([
    { participantName: 'Peña / Muñoz', played: 7, won: 6, lost: 1, points: 18 },
    { participantName: '=1+1', played: 7, won: 0, lost: 6, points: -1 },
  ]);
});

test.each([
  ['participant,played,won,lost\nA,1,1,0', 'No header row names the column points.'],
  [`${HEADER},Points\nA,1,1,0,3,4`, 'Row 1: two columns are headed points.'],
  [HEADER, 'and has 0.'],
  [
    `Title\n\n${HEADER}\nA,1,1,0,3\n\nB,1,1,0,2.5`,
    'Row 6: points must be a whole number, not "2.5".',
  ],
  [`${HEADER}\nA,1,1,0,1.000`, 'Row 2: points must be a whole number, not "1.000".'],
  [`${HEADER}\nA,1,1,0,1.5E+00`, 'Row 2: points must be a whole number, not "1.5E+00".'],
  [`${HEADER}\nA,1,1`, 'Row 2: lost must be a whole number'],
  [`${HEADER}\nA,1,-1,0,3`, "Row 2: won can't be below 0."],
  [`${HEADER}\nA,1,1,1,3`, 'Row 2: 1 won and 1 lost are more than 1 played.'],
  [`${HEADER}\n,1,1,0,3`, 'Row 2: the participant needs a name'],
  [`${HEADER}\nChen, Maya,1,1,0,3`, 'Row 2: it has more cells than the header.'],
  [`${HEADER}\nAna,1,1,0,3\nANA,1,0,1,0`, 'Row 3: ANA is listed twice.'],
  [`${HEADER}\nA,1,1,0,3\nTotal,1,1,0,3`, 'Row 3: a row of totals'],
  [`${HEADER}\n"A,1,1,0,3`, 'Row 2: a quotation mark is out of place.'],
  [`${HEADER}\nPe\uFFFDa,1,1,0,3`, 'Save it as "CSV UTF-8".'],
])('%j is refused with its cause', (text, problem) => {
  expect(() => readStandingsFile(text)).toThrow(
    expect.objectContaining({ details: { problems: expect.stringContaining(problem) } }),
  );
});
