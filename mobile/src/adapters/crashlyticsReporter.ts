import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../ports/crashReporter';

/** React Native's typings declare this global without its members. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
};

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

/** Call after `getCrashlytics`, which installs the global handler that this one wraps. */
function installErrorHandlers(recordNonFatal: (error: unknown) => void) {
  const reportCrash = ErrorUtils.getGlobalHandler();
  // Crashlytics's handler ignores `isFatal` and terminates the app.
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    isFatal ? reportCrash(withoutPersonalData(error), isFatal) : recordNonFatal(error),
  );

  // Crashlytics tracks only the `promise` package, and Hermes has its own Promise.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => recordNonFatal(reason),
  });
}

/** Sets no user id or attribute. A build with no Firebase project reports nothing. */
export function createCrashlyticsReporter(): CrashReporter {
  if (getApps().length === 0) return { recordError() {} };

  const crashlytics = getCrashlytics();
  const recordNonFatal = (error: unknown) => recordError(crashlytics, withoutPersonalData(error));
  // In development, Crashlytics collects nothing and React Native shows these errors in LogBox.
  if (!__DEV__) installErrorHandlers(recordNonFatal);
  return { recordError: recordNonFatal };
}
