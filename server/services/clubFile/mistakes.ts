export interface Mistake {
  /** Absent when the cause is something that the file no longer has. */
  line?: number;
  cause: string;
}

/** Where a value sits in the club file, such as `['courts', 0, 'sport']`. */
export type FilePath = PropertyKey[];

/** A mistake whose line is yet to be looked up. */
export interface Objection {
  path?: FilePath;
  cause: string;
}

const describe = ({ line, cause }: Mistake) => (line ? `Line ${line}: ${cause}` : cause);

/** Every reason why a club file cannot be applied, one to a line of the message. */
export class ClubFileError extends Error {
  constructor(mistakes: Mistake[]) {
    const inOrder = mistakes.toSorted((a, b) => (a.line ?? 0) - (b.line ?? 0));
    super([...new Set(inOrder.map(describe))].join('\n'));
  }
}
