import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@splitstep/shared/api/values';

const LEGAL_DIRECTORY = join(import.meta.dirname, '../../legal');

/** Splits on blank lines, and joins the wrapped lines within each block. */
const splitBlocks = (markdown: string): string[] =>
  markdown
    .trim()
    .split(/\n\s*\n/)
    .map((block) => block.replace(/\s+/g, ' ').trim());

/** Parses a "# " title, one summary paragraph, and "## " sections of plain paragraphs. */
function readDocument(path: string) {
  const markdown = readFileSync(join(LEGAL_DIRECTORY, path), 'utf8');
  const [introduction = '', ...sections] = markdown.split(/^## /m);
  const [title, summary, ...extraBlocks] = splitBlocks(introduction);
  if (!title?.startsWith('# ') || !summary || extraBlocks.length > 0) {
    throw new Error(`legal/${path} must start with a "# " title and exactly one paragraph`);
  }
  return {
    title: title.replace('# ', ''),
    summary,
    sections: sections.map((section) => {
      const [heading, ...paragraphs] = splitBlocks(section);
      return { heading, paragraphs };
    }),
  };
}

/** Returns the notices in legal/, keyed by language and document name. */
export function readDocuments() {
  return Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      {
        privacy: readDocument(`${language}/privacy.md`),
        deletion: readDocument(`${language}/deletion.md`),
      },
    ]),
  );
}
