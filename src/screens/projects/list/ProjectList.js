import {projectsApi} from '@api/projectsApi';
import FloatingButton from '@components/buttons/FloatingButton';
import QueryList from '@components/lists/QueryList';
import {usePagedQuery} from '@hooks/usePagedQuery';
import ProjectCard from './ProjectCard';

const renderProject = ({item}) => <ProjectCard project={item} />;

/**
 * The projects that match `filters`. While there are any, the action of
 * `emptyState` is offered as a floating button.
 */
const ProjectList = ({filters, emptyState}) => {
  const query = usePagedQuery(projectsApi.endpoints.listProjects, filters);
  const hasFloatingButton = Boolean(emptyState?.action && query.items?.length);
  return (
    <>
      <QueryList
        hasSeparateCards
        hasFloatingButton={hasFloatingButton}
        query={query}
        searchQuery={filters.query}
        skeleton="cards"
        emptyState={emptyState}
        renderItem={renderProject}
      />
      {hasFloatingButton && <FloatingButton {...emptyState.action} />}
    </>
  );
};
export default ProjectList;
