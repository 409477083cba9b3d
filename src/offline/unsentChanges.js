import {createSelector} from '@reduxjs/toolkit';
import {pendingUploads} from './uploads/pendingUploads';
import {selectQueuedWrites} from './writeQueue';

export const selectFailedWrites = createSelector(selectQueuedWrites, writes =>
  writes.filter(write => write.status === 'failed'),
);

/** Counts the writes and uploads that the server does not have yet. */
export const selectUnsentCount = state =>
  selectQueuedWrites(state).filter(write => write.status !== 'sent').length +
  pendingUploads.selectEntries(state).length;
