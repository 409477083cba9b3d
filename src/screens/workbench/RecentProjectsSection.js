import {useNavigation} from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import {useTranslation} from 'react-i18next';
import CardGroup from '@components/cards/CardGroup';
import Section from '@components/lists/Section';
import {ROUTES} from '@navigation/routeNames';
import {useCreateProjectAction} from '@screens/projects/useCreateProjectAction';
import EmptySectionCard from './EmptySectionCard';
import ProjectRow from './ProjectRow';

/** @param {{projects: import('@api/generated/schema').ProjectSummary[]}} props */
const RecentProjectsSection = ({projects}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const createAction = useCreateProjectAction();
  return (
    <Section
      title={t('workbench.recentProjects.title')}
      action={{
        label: t('workbench.recentProjects.all'),
        onPress: () => navigation.navigate(ROUTES.projects),
      }}>
      {projects.length === 0 ? (
        <EmptySectionCard
          icon={Folder}
          title={t('workbench.recentProjects.emptyTitle')}
          message={
            createAction
              ? t('projects.empty.message')
              : t('projects.empty.employeeMessage')
          }
          action={createAction}
        />
      ) : (
        <CardGroup>
          {projects.map(project => (
            <ProjectRow key={project.id} project={project} />
          ))}
        </CardGroup>
      )}
    </Section>
  );
};
export default RecentProjectsSection;
