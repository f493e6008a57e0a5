import NetInfo from '@react-native-community/netinfo';
import type { Network } from './deviceServices';

export function createNetwork(): Network {
  // NetInfo would otherwise poll a Google address. Only our own API's reachability matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return { subscribe: onChange => NetInfo.addEventListener(onChange) };
}
