import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types/device';

// Left alone, NetInfo polls a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // An unknown state counts as online: trying a call is how to find out.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
