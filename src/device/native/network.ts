import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../DeviceServices';

export function createNetworkMonitor(): NetworkMonitor {
  const onlineStore = createStore<boolean>(() => true);
  // The default reachability test polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ type, isConnected }) =>
    onlineStore.setState(type === 'unknown' || isConnected),
  );
  // iOS does not report the changes that occur while the app is in the background.
  AppState.addEventListener('change', () => NetInfo.refresh());
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
