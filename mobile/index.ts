import Constants from 'expo-constants';
import { createCrashlyticsReporter } from './src/adapters/crashlyticsReporter';
import { devicePush } from './src/adapters/devicePush';
import { createNetInfoConnectivity } from './src/adapters/netInfoConnectivity';
import { secureTokenStore } from './src/adapters/secureTokenStore';
import { systemCalendar } from './src/adapters/systemCalendar';
import { parseApiUrl } from './src/api/parseApiUrl';
import { startApp } from './src/start';

const apiUrl = parseApiUrl(Constants.expoConfig?.extra?.apiUrl, { allowHttp: __DEV__ });

startApp({
  apiUrl,
  crashReporter: createCrashlyticsReporter(),
  tokenStore: secureTokenStore,
  connectivity: createNetInfoConnectivity(apiUrl),
  calendar: systemCalendar,
  push: devicePush,
});
