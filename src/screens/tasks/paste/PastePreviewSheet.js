import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {tasksApi} from '@api/tasksApi';
import SubmitButton from '@components/buttons/SubmitButton';
import CardGroup from '@components/cards/CardGroup';
import Notice from '@components/feedback/Notice';
import DueDateField from '@components/inputs/DueDateField';
import PersonField from '@components/inputs/PersonField';
import Sheet from '@components/sheets/Sheet';
import {MAX_BULK_TASK_COUNT} from '@constants/tasks';
import {useForm} from '@hooks/useForm';
import {useToast} from '@hooks/useToast';
import {generateId} from '@utils/identifiers';
import {getListError, getTitleError} from './lineErrors';
import PastedLineRow from './PastedLineRow';

/**
 * Previews pasted `titles`, and creates all of them in one call or none.
 * @param {{project: import('@api/generated/schema').ProjectResponse}} props
 */
const PastePreviewSheet = ({
  project,
  titles,
  assignee,
  priority,
  onCreated,
  onClose,
}) => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const [createTasks] = tasksApi.endpoints.createTasks.useMutation();
  const sheetRef = useRef(null);
  const taskIdsByAttempt = useRef({});

  const saveTasks = (values, {recordId}) => {
    taskIdsByAttempt.current[recordId] ??= values.lines.map(generateId);
    const taskIds = taskIdsByAttempt.current[recordId];
    return createTasks({
      projectId: project.id,
      assigneeId: values.assignee.id,
      dueDate: values.dueDate,
      priority,
      tasks: values.lines.map(({title}, index) => ({
        id: taskIds[index],
        title,
      })),
    }).unwrap();
  };

  const form = useForm({
    initialValues: {
      assignee,
      dueDate: null,
      lines: titles.map((title, key) => ({key, title})),
    },
    onSubmit: saveTasks,
    onSuccess: ({items}) =>
      sheetRef.current.closeSheet(() => {
        showToast(t('tasks.paste.created', {count: items.length}));
        onCreated();
      }),
  });

  const {lines} = form.values;
  const listError = getListError(
    lines.map(({title}) => title),
    MAX_BULK_TASK_COUNT,
  );
  const changeTitle = (key, title) =>
    form.setValue(
      'lines',
      lines.map(line => (line.key === key ? {key, title} : line)),
    );
  const removeLine = key =>
    form.setValue(
      'lines',
      lines.filter(line => line.key !== key),
    );

  const footer = (
    <>
      <Notice variant="red" message={listError} />
      <SubmitButton
        form={form}
        submitLabel={t('tasks.paste.submit', {count: lines.length})}
        isSubmitDisabled={Boolean(listError) || lines.length === 0}
        offlineMessage={t('tasks.paste.offline')}
      />
    </>
  );

  return (
    <Sheet
      ref={sheetRef}
      title={t('tasks.paste.title')}
      footer={footer}
      isDismissible={!form.dirty && !form.isSubmitting}
      onClose={onClose}>
      <PersonField
        label={t('tasks.fields.assignee')}
        people={project.members.filter(({active}) => active)}
        {...form.bindField('assignee')}
      />
      <DueDateField {...form.bindField('dueDate')} />
      <CardGroup>
        {lines.slice(0, MAX_BULK_TASK_COUNT).map(({key, title}, index) => (
          <PastedLineRow
            key={key}
            number={index + 1}
            title={title}
            error={getTitleError(title)}
            onChange={newTitle => changeTitle(key, newTitle)}
            onRemove={() => removeLine(key)}
          />
        ))}
      </CardGroup>
    </Sheet>
  );
};
export default PastePreviewSheet;
