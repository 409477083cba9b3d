import {shallowEqual, useSelector} from 'react-redux';
import {selectTaskOverlays} from '@offline/taskWrites';

const NO_OVERLAY = {};

/**
 * Subscribes to the queued writes of one task only.
 * @returns {Partial<import('@offline/taskWrites').TaskOverlay>}
 */
export const useTaskOverlay = taskId =>
  useSelector(
    state => selectTaskOverlays(state).get(taskId) ?? NO_OVERLAY,
    shallowEqual,
  );
