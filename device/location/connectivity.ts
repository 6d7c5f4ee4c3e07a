import NetInfo, { useNetInfo } from '@react-native-community/netinfo';

// Left on, the reachability check calls an outside address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
