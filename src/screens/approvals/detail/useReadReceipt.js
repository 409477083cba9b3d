import {useEffect} from 'react';
import {requestsApi} from '@api/requestsApi';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useIsOffline} from '@hooks/useIsOffline';

/** Reports that `request` is on screen. Offline, it waits for the connection. */
export const useReadReceipt = request => {
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const [markRequestRead] = requestsApi.endpoints.markRequestRead.useMutation();
  const requestId = request?.id;
  const hasReceipt = Boolean(
    request?.readStatuses.find(({userId}) => userId === user.id)?.firstReadAt,
  );

  useEffect(() => {
    if (requestId && !hasReceipt && !isOffline) {
      markRequestRead({requestId});
    }
  }, [hasReceipt, isOffline, markRequestRead, requestId]);
};
