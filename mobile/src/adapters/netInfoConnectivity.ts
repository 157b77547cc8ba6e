import { addEventListener, configure } from '@react-native-community/netinfo';
import { routes } from '@splitstep/shared/api/routes';
import type { Connectivity } from '../ports/connectivity';

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // Left alone, NetInfo probes a Google address.
  configure({
    reachabilityUrl: apiUrl + routes.getHealth.path,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return {
    // Null means that NetInfo does not know yet.
    subscribe: (listener) =>
      addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
