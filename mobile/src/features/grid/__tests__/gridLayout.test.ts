import { computeGridLayout, getMinColumnWidth, GUTTER_WIDTH } from '../gridLayout';

it.each([1, 4, 5])('fits %i courts into 390 points without scrolling', (courtCount) => {
  expect(computeGridLayout(390, courtCount, 0)).toMatchObject({
    contentWidth: 390,
    startColumnIndex: 0,
    endColumnIndex: courtCount,
  });
});

it('shows half of the next column when the courts overflow', () => {
  const { columnWidth } = computeGridLayout(390, 24, 0);
  expect((390 - GUTTER_WIDTH) / columnWidth).toBeCloseTo(4.6, 1);
});

it('keeps columns at least 48 points wide on a 320-point screen', () => {
  for (let courtCount = 1; courtCount <= 24; courtCount++) {
    expect(computeGridLayout(320, courtCount, 0).columnWidth).toBeGreaterThanOrEqual(48);
  }
});

it('renders only the columns in or near the viewport', () => {
  expect(computeGridLayout(390, 24, 10)).toMatchObject({ startColumnIndex: 9, endColumnIndex: 16 });
});

it('renders the remaining columns when the court count drops below the scroll position', () => {
  expect(computeGridLayout(390, 2, 10)).toMatchObject({ startColumnIndex: 0, endColumnIndex: 2 });
});

it.each([
  { name: 'Pickleball 1', fontScale: 1, expected: 66 },
  { name: 'Pickleball 1', fontScale: 2, expected: 100 },
  { name: 'Pista Panorámica 12', fontScale: 1, expected: 100 },
])('needs $expected points for $name at font scale $fontScale', ({ name, fontScale, expected }) => {
  expect(getMinColumnWidth([{ name }], fontScale)).toBe(expected);
});
