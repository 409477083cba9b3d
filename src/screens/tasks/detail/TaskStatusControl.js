import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import Notice from '@components/feedback/Notice';
import SegmentedControl from '@components/inputs/SegmentedControl';
import {STATUS_ICONS, TASK_STATUSES} from '@constants/tasks';
import {useIsOffline} from '@hooks/useIsOffline';
import {useTaskStatus} from '@hooks/useTaskStatus';

/** @param {{task: import('@api/generated/schema').TaskResponse}} props */
const TaskStatusControl = ({task}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {status, writeStatus, changeStatus} = useTaskStatus(task);
  return (
    <>
      <SegmentedControl
        label={t('tasks.fields.status')}
        options={TASK_STATUSES.map(value => ({
          value,
          label: t(`tasks.statuses.${value}`),
          icon: STATUS_ICONS[value].icon,
        }))}
        value={status}
        onChange={changeStatus}
      />
      {writeStatus === 'pending' && isOffline && (
        <Notice
          variant="amber"
          icon={CloudUpload}
          message={t('offline.waitingToSend')}
        />
      )}
      {writeStatus === 'failed' && (
        <Notice
          variant="red"
          icon={CloudAlert}
          message={t('offline.notSent')}
        />
      )}
    </>
  );
};
export default TaskStatusControl;
