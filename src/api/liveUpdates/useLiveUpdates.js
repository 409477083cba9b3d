import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOffline} from '@redux/slices/connectivitySlice';
import {selectToken} from '@redux/slices/sessionSlice';
import {selectServerUrl} from '@redux/slices/settingsSlice';
import {api} from '../api';
import {getChangeTags, TAG_TYPES} from '../tags';
import {openEventStream} from './eventStream';
import {createTagBatcher} from './tagBatcher';

export const POLLING_INTERVAL_MS = 30000;

/** Converts the server's "Type" or "Type:id" to cache tags. */
const parseTag = serverTag => {
  const [type, id] = serverTag.split(':');
  return id ? getChangeTags(type, id) : [type];
};

const startLiveUpdates = ({dispatch, serverUrl, token}) => {
  const {addTags, discardBatch} = createTagBatcher(serverTags =>
    dispatch(api.util.invalidateTags(serverTags.flatMap(parseTag))),
  );
  const stream = openEventStream({
    serverUrl,
    token,
    // Events are not replayed, so anything may have changed while disconnected.
    onReady: () => addTags(TAG_TYPES),
    onStaleTags: addTags,
    // The 401 or 403 of the refetch ends the session.
    onSessionRejected: () => addTags(['Me']),
  });
  const pollingTimer = setInterval(() => {
    if (!stream.isReady()) {
      addTags(TAG_TYPES);
    }
  }, POLLING_INTERVAL_MS);

  return () => {
    clearInterval(pollingTimer);
    stream.closeStream();
    discardBatch();
  };
};

const subscribeToAppState = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const getIsInBackground = () => AppState.currentState === 'background';

/**
 * Refetches the queries that colleagues' changes make stale. A suspended app
 * cannot act on events, so it disconnects and the server sends e-mail instead.
 */
export const useLiveUpdates = () => {
  const dispatch = useDispatch();
  const serverUrl = useSelector(selectServerUrl);
  const token = useSelector(selectToken);
  const isOffline = useSelector(selectIsOffline);
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    getIsInBackground,
  );
  const isEnabled = token !== null && !isOffline && !isInBackground;

  useEffect(
    () =>
      isEnabled ? startLiveUpdates({dispatch, serverUrl, token}) : undefined,
    [dispatch, isEnabled, serverUrl, token],
  );
};
