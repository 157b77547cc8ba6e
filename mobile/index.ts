import Constants from 'expo-constants';
import { createCrashlyticsReporter } from './src/adapters/crashlyticsReporter';
import { devicePush } from './src/adapters/devicePush';
import { createNetInfoConnectivity } from './src/adapters/netInfoConnectivity';
import { secureTokenStore } from './src/adapters/secureTokenStore';
import { systemCalendar } from './src/adapters/systemCalendar';
import { startApp } from './src/start';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('The app config has no extra.apiUrl');

startApp({
  apiUrl,
  crashReporter: createCrashlyticsReporter(),
  tokenStore: secureTokenStore,
  connectivity: createNetInfoConnectivity(apiUrl),
  calendar: systemCalendar,
  push: devicePush,
});
