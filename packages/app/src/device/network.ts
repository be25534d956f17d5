import type {Network} from '@erp/client';
import NetInfo from '@react-native-community/netinfo';

// NetInfo's own reachability check would call Google.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: Network = {
  watch: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
