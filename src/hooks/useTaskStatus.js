import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {enqueueStatusChange} from '@offline/taskWrites';
import {useTaskOverlay} from './useTaskOverlay';
import {useToast} from './useToast';

/**
 * Returns the `status` of `task` including its queued changes, their
 * `writeStatus`, and `changeStatus`, which queues a change and offers Undo.
 * @param {import('@api/generated/schema').TaskSummary} task
 */
export const useTaskStatus = task => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {showToast, showErrorToast} = useToast();
  const {status = task.status, writeStatus} = useTaskOverlay(task.id);

  const enqueueChange = (fromStatus, toStatus) =>
    dispatch(enqueueStatusChange({...task, status: fromStatus}, toStatus));

  const confirmChange = newStatus => {
    if (task.reassignsOnReopen) {
      const recipient = task.projectId ? 'toManager' : 'toYou';
      const message = t(`tasks.reassigned.${recipient}`, {
        name: task.assigneeName,
      });
      showToast(message, {tone: 'info'});
      return;
    }
    showToast(t(`tasks.statusChanged.${newStatus}`), {
      action: {
        label: t('common.undo'),
        onPress: () => enqueueChange(newStatus, status).catch(showErrorToast),
      },
    });
  };

  const changeStatus = async newStatus => {
    if (writeStatus === 'failed') {
      showToast(t('tasks.reviewFailedChange'), {tone: 'info'});
      return;
    }
    try {
      await enqueueChange(status, newStatus);
      confirmChange(newStatus);
    } catch (error) {
      showErrorToast(error);
    }
  };

  return {status, writeStatus, changeStatus};
};
