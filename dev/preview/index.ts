import { startApp } from '@splitstep/mobile/src/start';
import { createLocalBilling } from '../../test/standIns/localBilling';
import { createLocalDevice } from '../../test/standIns/localDevice';

interface Addresses {
  apiUrl: string;
  /** Without it the app has no card, as in production. */
  processorUrl?: string;
}

// `expo start` serves these afresh on each run, where the web's `extra` would stay in Metro's cache.
const fromDevServer = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  processorUrl: process.env.EXPO_PUBLIC_PROCESSOR_URL,
} as Addresses;
// Browser tests set `previewAddresses` before the page loads, so one export serves every server.
const { previewAddresses } = globalThis as { previewAddresses?: Addresses };
const { apiUrl, processorUrl } = previewAddresses ?? fromDevServer;

const device = createLocalDevice();
// For browser tests and the browser's console.
Object.assign(globalThis, { device });

startApp({
  ...device,
  apiUrl,
  billing: processorUrl ? createLocalBilling(processorUrl) : undefined,
});
