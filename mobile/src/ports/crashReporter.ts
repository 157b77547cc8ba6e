export interface CrashReporter {
  /** Reports an error that the app survived. */
  recordError(error: unknown): void;
}
