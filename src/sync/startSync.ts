import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { networkLost } from '../store/slices/sync';
import type { DataLayer } from './createDataLayer';
import { LiveUpdates } from './LiveUpdates';

/**
 * Syncs now, and then on a save, on reconnect, on foreground and on a
 * WebSocket message. Returns a function that stops it.
 */
export function startSync(dataLayer: DataLayer): () => void {
  const { authenticator, scheduler, serverUrl, store } = dataLayer;
  const liveUpdates = new LiveUpdates({
    serverUrl,
    getAccessToken: () => authenticator.session?.getTokens().accessToken,
    requestSync: () => scheduler.requestSync(),
  });
  scheduler.start();
  liveUpdates.connect();

  let { requestCount } = store.getState().sync;
  const unsubscribeFromStore = store.subscribe(() => {
    if (store.getState().sync.requestCount !== requestCount) {
      requestCount = store.getState().sync.requestCount;
      void scheduler.requestSync();
    }
  });

  // NetInfo reports the current state on subscription, which is no change.
  let previousNetwork: string | undefined;
  const unsubscribeFromNetwork = NetInfo.addEventListener(state => {
    const network = `${state.type}/${state.isConnected}`;
    const hasChanged = (previousNetwork ?? network) !== network;
    previousNetwork = network;
    if (state.isConnected === false) {
      store.dispatch(networkLost());
    } else if (hasChanged) {
      liveUpdates.connect();
    }
  });

  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      liveUpdates.connect();
    } else if (state === 'background') {
      liveUpdates.disconnect();
    }
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    unsubscribeFromStore();
    liveUpdates.disconnect();
    scheduler.stop();
  };
}
