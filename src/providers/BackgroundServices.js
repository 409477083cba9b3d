import {useEffect, useRef} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {accountApi} from '@api/accountApi';
import {api, revalidateQueries} from '@api/api';
import {useAdapters} from '@hooks/useAdapters';
import {useOnForeground} from '@hooks/useOnForeground';
import {startConnectivityMonitor} from '@offline/connectivityMonitor';
import {drafts} from '@offline/drafts';
import {selectAccountKey} from '@offline/durableList';
import {startPendingUploads} from '@offline/uploads/uploadRunner';
import {startWriteQueueReplay} from '@offline/writeQueueReplay';

const SessionServices = () => {
  const store = useStore();
  accountApi.endpoints.getMe.useQuerySubscription();
  useOnForeground(() => store.dispatch(revalidateQueries()));
  useEffect(() => startWriteQueueReplay(store), [store]);
  useEffect(() => startPendingUploads(store), [store]);
  useEffect(() => {
    store.dispatch(drafts.loadEntries());
  }, [store]);
  return null;
};

const useSessionCleanup = isSignedIn => {
  const dispatch = useDispatch();
  const {files, notifier} = useAdapters();
  const wasSignedIn = useRef(isSignedIn);
  useEffect(() => {
    if (wasSignedIn.current && !isSignedIn) {
      dispatch(api.util.resetApiState());
      files.clearDownloads();
      notifier.clearMessages();
    }
    wasSignedIn.current = isSignedIn;
  }, [dispatch, files, isSignedIn, notifier]);
};

/** Runs the work that does not belong to a screen. */
const BackgroundServices = () => {
  const store = useStore();
  const accountKey = useSelector(selectAccountKey);
  useEffect(() => startConnectivityMonitor(store), [store]);
  useSessionCleanup(accountKey !== null);
  return accountKey && <SessionServices key={accountKey} />;
};
export default BackgroundServices;
