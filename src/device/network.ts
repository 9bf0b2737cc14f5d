import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Reports the current state and each change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export function createNetwork(): Network {
  // NetInfo would probe a Google host; Connectivity probes the backend instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
