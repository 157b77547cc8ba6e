/** For a statement that always returns one row. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected the statement to return 1 row, got 0');
  return row;
}
