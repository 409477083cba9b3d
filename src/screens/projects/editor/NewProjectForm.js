import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {projectsApi} from '@api/projectsApi';
import FormScreen from '@components/layout/FormScreen';
import {useForm} from '@hooks/useForm';
import {useToast} from '@hooks/useToast';
import {ROUTES} from '@navigation/routeNames';
import MembersField from './MembersField';
import ProjectFields from './ProjectFields';
import {PROJECT_SCHEMA} from './projectSchemas';

const INITIAL_VALUES = {name: '', description: '', dueDate: null, members: []};

const NewProjectForm = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useToast();
  const [createProject] = projectsApi.endpoints.createProject.useMutation();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: PROJECT_SCHEMA,
    onSubmit: ({members, ...values}, {recordId}) =>
      createProject({
        ...values,
        id: recordId,
        memberIds: members.map(member => member.id),
      }).unwrap(),
    onSuccess: project => {
      showToast(t('projects.editor.created'));
      navigation.replace(ROUTES.projectDetail, {projectId: project.id});
    },
  });

  return (
    <FormScreen
      title={t('projects.editor.createTitle')}
      submitLabel={t('projects.editor.create')}
      form={form}>
      <ProjectFields autoFocus form={form} />
      <MembersField {...form.bindField('members')} />
    </FormScreen>
  );
};
export default NewProjectForm;
