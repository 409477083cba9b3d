import {shallowEqual, useSelector} from 'react-redux';
import {pendingUploads} from './pendingUploads';

/**
 * Returns the entries of `targetType`, oldest first. `targetId` is optional.
 * @returns {import('./pendingUploads').PendingUpload[]}
 */
export const usePendingUploads = (targetType, targetId) =>
  useSelector(
    state =>
      pendingUploads
        .selectEntries(state)
        .filter(upload => upload.targetType === targetType)
        .filter(upload => !targetId || upload.targetId === targetId),
    shallowEqual,
  );
