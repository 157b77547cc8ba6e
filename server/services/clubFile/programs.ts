import type { ClubContext } from '../core/context';
import type { Tx } from '../core/transaction';
import { publishPrograms } from '../programs/publish';
import type { Objection } from './mistakes';
import type { ClubFile } from './schema';

const VERBS = { added: 'Added', changed: 'Changed', retired: 'Retired' };

/** Publishes the file's programs, and reports on them as on the rest of the file. */
export async function applyPrograms(tx: Tx<ClubContext>, { programs }: ClubFile) {
  const { changes, problems } = await publishPrograms(tx, programs);
  return {
    changes: changes.map(
      ({ action, key, fields }) =>
        `${VERBS[action]} program ${key}${fields.length > 0 ? `: ${fields.join(', ')}` : ''}`,
    ),
    objections: problems.map(({ key, message }): Objection => {
      const at = programs.findIndex((program) => program.key === key);
      return { path: at < 0 ? undefined : ['programs', at], cause: `program ${key}: ${message}` };
    }),
  };
}
