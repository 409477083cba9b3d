import NetInfo from '@react-native-community/netinfo';
import {revalidateQueries} from '@api/api';
import {healthApi} from '@api/healthApi';
import {
  connectionChanged,
  selectIsConnected,
  selectIsOffline,
  selectIsServerReachable,
} from '@redux/slices/connectivitySlice';
import {selectServerUrl} from '@redux/slices/settingsSlice';

const PROBE_INTERVAL_MS = 3000;

/**
 * Follows the connection, probes the server while it is unreachable, and
 * revalidates the queries when the app is online again. Returns the function
 * that stops the monitor.
 */
export const startConnectivityMonitor = store => {
  const probeServer = () => {
    const state = store.getState();
    const canProbe = selectIsConnected(state) && selectServerUrl(state) !== '';
    if (canProbe && !selectIsServerReachable(state)) {
      store.dispatch(healthApi.util.prefetch('getHealth', null, {force: true}));
    }
  };

  // NetInfo's own probe calls a host that is blocked in mainland China.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({isConnected}) => {
    store.dispatch(connectionChanged(isConnected !== false));
    probeServer();
  });
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);

  let wasOffline = selectIsOffline(store.getState());
  const unsubscribeFromStore = store.subscribe(() => {
    const isOffline = selectIsOffline(store.getState());
    const hasReconnected = wasOffline && !isOffline;
    wasOffline = isOffline;
    if (hasReconnected) {
      store.dispatch(revalidateQueries());
    }
  });

  return () => {
    clearInterval(probeTimer);
    unsubscribeFromNetInfo();
    unsubscribeFromStore();
  };
};
