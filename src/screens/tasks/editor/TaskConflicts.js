import {useTranslation} from 'react-i18next';
import EditConflictCard from '@components/feedback/EditConflictCard';
import {useDateFormatter} from '@hooks/useDateFormatter';

/** For API fields whose label or form values have other names. */
const FORM_FIELDS = {
  projectId: {labelName: 'project', valueNames: ['projectId', 'projectName']},
  assigneeId: {
    labelName: 'assignee',
    valueNames: ['assigneeId', 'assigneeName'],
  },
  attachmentKeys: {labelName: 'attachments', valueNames: ['attachments']},
};

/** A card for each stale field. `edit` is the result of `useEditConflicts`. */
const TaskConflicts = ({form, edit}) => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();

  const describeValues = task => ({
    title: task.title,
    description: task.description,
    projectId: task.projectName,
    assigneeId: task.assigneeName,
    dueDate: task.dueDate && formatDate(task.dueDate),
    priority: t(`tasks.priorities.${task.priority}`),
    attachmentKeys: task.attachments
      .map(({name}) => name)
      .join(t('common.listSeparator')),
  });

  return edit.conflicts.map(field => {
    const {labelName = field, valueNames = [field]} = FORM_FIELDS[field] ?? {};
    const resolveConflict = () => {
      edit.resolveConflict(field);
      form.setStatus(undefined);
    };
    const acceptLatestValue = () => {
      valueNames.forEach(name => form.setValue(name, edit.latestRecord[name]));
      resolveConflict();
    };
    return (
      <EditConflictCard
        key={field}
        label={t(`tasks.fields.${labelName}`)}
        myText={describeValues(form.values)[field]}
        theirText={describeValues(edit.latestRecord)[field]}
        onKeepMine={resolveConflict}
        onUseTheirs={acceptLatestValue}
      />
    );
  });
};
export default TaskConflicts;
