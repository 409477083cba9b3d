import {useTranslation} from 'react-i18next';
import Icon from '@components/primitives/Icon';
import OptionSheet from '@components/sheets/OptionSheet';
import PeoplePickerSheet from '@components/sheets/PeoplePickerSheet';
import ProjectPickerSheet from '@components/sheets/ProjectPickerSheet';
import {STATUS_ICONS, TASK_STATUSES} from '@constants/tasks';
import {useOnlineAction} from '@hooks/useOnlineAction';
import {useAssigneeCandidates} from '../useAssigneeCandidates';
import BulkDeleteSheet from './BulkDeleteSheet';
import ShiftDatesSheet from './ShiftDatesSheet';

/**
 * The sheet of the bulk action `actionName`, if there is one.
 * @param {{tasks: import('@api/generated/schema').TaskSummary[]}} props
 */
const BulkActionSheet = ({
  actionName,
  tasks,
  saveChanges,
  onSuccess,
  onClose,
}) => {
  const {t} = useTranslation();
  const runAction = useOnlineAction();
  // The server checks the assignee against any further projects.
  const {people} = useAssigneeCandidates(
    tasks.find(({projectId}) => projectId)?.projectId,
  );

  const setValues = async values => {
    if (await runAction(() => saveChanges(tasks, () => values))) {
      onSuccess();
    }
  };

  switch (actionName) {
    case 'status':
      return (
        <OptionSheet
          title={t('tasks.selection.setStatus')}
          options={TASK_STATUSES.map(status => ({
            value: status,
            label: t(`tasks.statuses.${status}`),
            leading: <Icon size={22} {...STATUS_ICONS[status]} />,
          }))}
          onChange={status => setValues({status})}
          onClose={onClose}
        />
      );
    case 'assign':
      return (
        <PeoplePickerSheet
          title={t('tasks.selection.assignTo')}
          people={people}
          onChange={({id}) => setValues({assigneeId: id})}
          onClose={onClose}
        />
      );
    case 'move':
      return (
        <ProjectPickerSheet
          title={t('tasks.move')}
          onChange={project => setValues({projectId: project?.id ?? null})}
          onClose={onClose}
        />
      );
    case 'shift':
      return (
        <ShiftDatesSheet
          tasks={tasks}
          saveChanges={saveChanges}
          onSuccess={onSuccess}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <BulkDeleteSheet
          tasks={tasks}
          onSuccess={onSuccess}
          onClose={onClose}
        />
      );
    default:
      return null;
  }
};
export default BulkActionSheet;
