import {useTranslation} from 'react-i18next';
import ProjectLoader from '../ProjectLoader';
import EditProjectForm from './EditProjectForm';
import NewProjectForm from './NewProjectForm';

/** Edits the project of the route's `projectId`, or creates one without it. */
const ProjectEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const projectId = route.params?.projectId;
  if (!projectId) {
    return <NewProjectForm />;
  }
  return (
    <ProjectLoader projectId={projectId} title={t('projects.editor.editTitle')}>
      {(project, query) => (
        <EditProjectForm
          project={project}
          fetchProject={() => query.refetch().unwrap()}
        />
      )}
    </ProjectLoader>
  );
};
export default ProjectEditorScreen;
