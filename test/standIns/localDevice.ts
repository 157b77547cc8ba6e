import { createLocalConnectivity } from './localConnectivity';
import { createLocalPush } from './localPush';
import { localTokenStore } from './localTokenStore';
import { createRecordingCalendar } from './recordingCalendar';
import { createRecordingCrashReporter } from './recordingCrashReporter';

/** A stand-in for each native module that the app is handed. */
export const createLocalDevice = () => ({
  tokenStore: localTokenStore,
  connectivity: createLocalConnectivity(),
  crashReporter: createRecordingCrashReporter(),
  calendar: createRecordingCalendar(),
  push: createLocalPush(),
});
