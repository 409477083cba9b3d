import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {tasksApi} from '@api/tasksApi';
import AttachmentField from '@components/attachments/AttachmentField';
import DueDateField from '@components/inputs/DueDateField';
import SegmentedField from '@components/inputs/SegmentedField';
import TextField from '@components/inputs/TextField';
import FormScreen from '@components/layout/FormScreen';
import {MAX_NAME_LENGTH} from '@constants/limits';
import {TASK_PRIORITIES} from '@constants/tasks';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useEditConflicts} from '@hooks/useEditConflicts';
import {useForm} from '@hooks/useForm';
import {useToast} from '@hooks/useToast';
import {buildOptions} from '@utils/options';
import AssignmentFields from './AssignmentFields';
import {enqueueUnsentAttachments, saveNewTask} from './saveNewTask';
import TaskConflicts from './TaskConflicts';
import {getApiValues, buildTaskValues, TASK_SCHEMA} from './taskFormValues';

/**
 * Edits `task`, or without one creates a task from `defaults`.
 * @param {{task?: import('@api/generated/schema').TaskResponse}} props
 */
const TaskForm = ({task, defaults, fetchTask}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const {showToast} = useToast();
  const [updateTask] = tasksApi.endpoints.updateTask.useMutation();
  const edit = useEditConflicts({
    record: task,
    getApiValues,
    fetchRecord: fetchTask,
  });

  const saveChanges = async values => {
    await edit.saveEdit(getApiValues(values), body =>
      updateTask({id: task.id, ...body}).unwrap(),
    );
    await dispatch(enqueueUnsentAttachments(task.id, values.attachments));
  };

  const form = useForm({
    initialValues: buildTaskValues(
      task ?? {assigneeId: user.id, assigneeName: user.name, ...defaults},
    ),
    schema: TASK_SCHEMA,
    onSubmit: (values, {recordId}) =>
      task ? saveChanges(values) : dispatch(saveNewTask(recordId, values)),
    onSuccess: () => {
      showToast(task ? t('common.saved') : t('tasks.editor.created'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={task ? t('tasks.editTask') : t('tasks.newTask')}
      form={form}
      needsConnection={Boolean(task)}>
      <TaskConflicts form={form} edit={edit} />
      <TextField
        autoFocus={!task}
        label={t('tasks.fields.title')}
        placeholder={t('tasks.editor.titlePlaceholder')}
        counterLimit={MAX_NAME_LENGTH}
        {...form.bindField('title')}
      />
      <TextField
        multiline
        label={t('tasks.fields.description')}
        placeholder={t('tasks.editor.descriptionPlaceholder')}
        {...form.bindField('description')}
      />
      <AssignmentFields form={form} task={task} />
      <DueDateField {...form.bindField('dueDate')} />
      <SegmentedField
        label={t('tasks.fields.priority')}
        options={buildOptions(t, TASK_PRIORITIES, 'tasks.priorities')}
        {...form.bindField('priority')}
      />
      <AttachmentField {...form.bindField('attachments')} />
    </FormScreen>
  );
};
export default TaskForm;
