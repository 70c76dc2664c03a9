import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectionType, Network } from '../interfaces/network.interface';
import { createObservable } from '../state/observable';

function toConnectionType(state: NetInfoState): ConnectionType {
  if (state.isConnected === false) {
    return 'offline';
  }
  const isUnmetered =
    state.type !== 'cellular' && state.details?.isConnectionExpensive === false;
  return isUnmetered ? 'wifi' : 'cellular';
}

export function createNetwork(): Network {
  // The default reachability check polls a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Until the first event, requests may run and Wi-Fi-only uploads may not.
  const connectionType = createObservable<ConnectionType>('cellular');
  NetInfo.addEventListener(state =>
    connectionType.setValue(toConnectionType(state)),
  );
  return { connectionType };
}
