import { Refusal } from '@splitstep/shared/api/errors';
import { describeRefusal } from '../i18n/describeRefusal';

/** An expected failure, with a message written for the operator. */
export class CommandError extends Error {}

const FILE_ERROR_MESSAGES: Record<string, string> = {
  ENOENT: 'No such file or directory',
  EEXIST: 'The file already exists, so choose another name',
  EACCES: 'Permission denied',
  EISDIR: 'The path is a directory, not a file',
};

export function describeError(error: unknown): string {
  if (error instanceof Refusal) return describeRefusal(error);
  if (!(error instanceof Error)) return String(error);

  const { code = '', path, message }: NodeJS.ErrnoException = error;
  const fileErrorMessage = FILE_ERROR_MESSAGES[code];
  if (!fileErrorMessage) return message;
  return path ? `${fileErrorMessage}: ${path}` : `${fileErrorMessage}.`;
}
