const serializeRow = (row: object) => JSON.stringify(row, Object.keys(row).sort());

/** Compares two lists of flat rows, ignoring order but not duplicates. Lists each difference. */
export function diffRows(expectedRows: object[], actualRows: object[]): string[] {
  const unmatched = actualRows.map(serializeRow);
  const missing: string[] = [];
  for (const row of expectedRows.map(serializeRow)) {
    const index = unmatched.indexOf(row);
    if (index === -1) missing.push(row);
    else unmatched.splice(index, 1);
  }
  return [
    ...missing.map((row) => `missing ${row}`),
    ...unmatched.map((row) => `unexpected ${row}`),
  ];
}
