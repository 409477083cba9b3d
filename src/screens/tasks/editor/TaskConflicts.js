import {useTranslation} from 'react-i18next';
import EditConflictList from '@components/feedback/EditConflictList';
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

  return (
    <EditConflictList
      form={form}
      edit={edit}
      getLabel={field =>
        t(`tasks.fields.${FORM_FIELDS[field]?.labelName ?? field}`)
      }
      describeValues={describeValues}
      getValueNames={field => FORM_FIELDS[field]?.valueNames ?? [field]}
    />
  );
};
export default TaskConflicts;
