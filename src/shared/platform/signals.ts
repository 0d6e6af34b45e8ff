import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

// Left on, the library probes a third-party host every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onReconnect(listener: () => void): () => void {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && wasOffline) listener();
    wasOffline = isConnected === false;
  });
}
