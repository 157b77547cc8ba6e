import type { CrashReporter } from '../../mobile/src/ports/crashReporter';

export function createRecordingCrashReporter(): CrashReporter & { errors: unknown[] } {
  const errors: unknown[] = [];
  return { errors, recordError: (error) => void errors.push(error) };
}
