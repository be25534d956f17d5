import NetInfo from '@react-native-community/netinfo';

/** Whether the device has any network. Only a request shows whether our server is within reach. */
export interface Network {
  /** Calls the listener with the present state and on every change. Returns a function that stops it. */
  watch(listener: (isConnected: boolean) => void): () => void;
}

// NetInfo's own reachability check would call Google.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: Network = {
  watch: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
