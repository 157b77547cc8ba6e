import {
  isMap,
  isNode,
  isScalar,
  isSeq,
  LineCounter,
  parseDocument,
  visit,
  type Document,
} from 'yaml';
import type { z } from 'zod';
import { fold } from './fields';
import { ClubFileError, type FilePath, type Mistake, type Objection } from './mistakes';
import { outlineSchema } from './outline';
import { clubFileSchema, type ClubFile } from './schema';

const SHAPES: Record<string, string> = {
  array: 'a list, such as [one, two]',
  object: 'a set of "key: value" entries',
  string: 'a single value',
};

const describeShape: z.core.$ZodErrorMap = (issue) => {
  if (issue.code !== 'invalid_type') return undefined;
  return issue.input === undefined ? 'is missing' : `must be ${SHAPES[issue.expected]}`;
};

function toObjections(issue: z.core.$ZodIssue): Objection[] {
  const { path, message } = issue;
  if (issue.code !== 'unrecognized_keys') {
    const field = path.findLast((step) => typeof step === 'string') ?? 'The file';
    const isEntry = issue.code === 'invalid_type' && typeof path.at(-1) === 'number';
    return [{ path, cause: `${isEntry ? 'each entry of ' : ''}${field} ${message}` }];
  }
  return issue.keys.map((key) => {
    const advice = /^\d/.test(key) ? 'inside { }, a value with a comma needs quotes' : message;
    return { path: [...path, key], cause: `unknown key "${key}"; ${advice}` };
  });
}

const wordOf = (node: unknown) => (isScalar(node) ? fold(String(node.value)) : node);

/** Where the path ends in the text, or where the last part of it that exists begins. */
function offsetOf(node: unknown, [step, ...rest]: FilePath): number | undefined {
  if (step === undefined) return undefined;
  const pair = isMap(node)
    ? node.items.find(({ key }) => wordOf(key) === fold(String(step)))
    : null;
  const item = isSeq(node) ? node.items[Number(step)] : pair?.key;
  return offsetOf(pair?.value ?? item, rest) ?? (isNode(item) ? item.range?.[0] : undefined);
}

/** What keeps the text from being YAML at all, by offset. */
function findSyntaxFaults(document: Document, source: string) {
  const faults = [...document.errors, ...document.warnings].map(({ code, pos: [at], message }) => {
    const isRepeat = code === 'DUPLICATE_KEY';
    const word = source.slice(at, source.indexOf(':', at));
    return { at, isFatal: !isRepeat, cause: isRepeat ? `${word} is given twice` : message };
  });
  visit(document, {
    Alias(_key, alias) {
      const cause = `*${alias.source} names no anchor; text that starts with * needs quotes`;
      if (!alias.resolve(document))
        faults.push({ at: alias.range?.[0] ?? 0, isFatal: true, cause });
    },
  });
  return faults;
}

/** YAML would treat a lone CR or a no-break space, common in pasted text, as part of a value. */
const normalizeText = (text: string) =>
  text
    .normalize('NFC')
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00A0', ' ');

export interface ReadFile {
  file: ClubFile;
  locate: (objection: Objection) => Mistake;
}

/** Checks all that can be checked without the database, and throws every mistake at once. */
export function readClubFile(text: string): ReadFile {
  const source = normalizeText(text);
  const lineCounter = new LineCounter();
  const document = parseDocument(source, {
    schema: 'failsafe',
    customTags: ['null'],
    merge: true,
    uniqueKeys: (a, b) => wordOf(a) === wordOf(b),
    prettyErrors: false,
    logLevel: 'error',
    lineCounter,
  });
  const lineAt = (offset = 0) => Math.max(1, lineCounter.linePos(offset).line);
  const locate = ({ path, cause }: Objection): Mistake => ({
    line: path && lineAt(offsetOf(document.contents, path)),
    cause,
  });

  const garbled = source.indexOf('\uFFFD');
  if (garbled >= 0) {
    const cause = 'a character cannot be read; save the file as UTF-8';
    throw new ClubFileError([{ line: lineAt(garbled), cause }]);
  }
  // A tab causes follow-on errors on the lines around it, which would hide the cause.
  const tabErrors = document.errors.filter(({ code }) => code === 'TAB_AS_INDENT');
  if (tabErrors.length > 0) {
    const cause = 'indent with spaces, not tabs';
    throw new ClubFileError(tabErrors.map(({ pos }) => ({ line: lineAt(pos[0]), cause })));
  }
  const faults = findSyntaxFaults(document, source);
  const mistakes: Mistake[] = faults.map(({ at, cause }) => ({ line: lineAt(at), cause }));
  if (faults.some((fault) => fault.isFatal)) throw new ClubFileError(mistakes);

  const values: unknown = document.toJS({ maxAliasCount: 1000 });
  if (values === null) throw new ClubFileError([{ cause: 'The file is empty' }]);
  const schema = clubFileSchema(outlineSchema.parse(values));
  const { data: file, error } = schema.safeParse(values, { error: describeShape });
  mistakes.push(...(error?.issues ?? []).flatMap(toObjections).map(locate));
  if (!file || mistakes.length > 0) throw new ClubFileError(mistakes);
  return { file, locate };
}
