import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../ports/crashReporter';

const PERSONAL_DATA = [
  /[^\s@"'<>]+@[\p{L}\d-]+(\.[\p{L}\d-]+)+/gu, // e-mail addresses
  /[\w.-]{32,}/g, // tokens and ids
  /\+?\d[\d ().-]{4,}\d/g, // phone numbers and sign-in codes
];

const redact = (text: string) =>
  PERSONAL_DATA.reduce((rest, pattern) => rest.replace(pattern, '[redacted]'), text);

/** A copy with the name, the frames and a redacted message, and nothing else that was attached. */
function withoutPersonalData(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`Thrown ${typeof thrown}`);
  const copy = new Error(redact(thrown.message));
  copy.name = thrown.name;
  copy.stack = thrown.stack?.replace(thrown.message, () => copy.message);
  return copy;
}

/** Sets no user id or attribute. A build with no Firebase project reports nothing. */
export function createCrashlyticsReporter(): CrashReporter {
  if (getApps().length === 0) return { recordError() {} };

  const crashlytics = getCrashlytics();
  // That call installed Crashlytics's handler for uncaught errors; this one goes in front of it.
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportCrash(withoutPersonalData(error), isFatal));

  return { recordError: (error) => recordError(crashlytics, withoutPersonalData(error)) };
}
