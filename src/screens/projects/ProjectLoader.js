import {projectsApi} from '@api/projectsApi';
import Header from '@components/layout/Header';
import QueryContent from '@components/layout/QueryContent';
import Screen from '@components/layout/Screen';
import {useCachedQuery} from '@hooks/useCachedQuery';

/**
 * Renders `children(project, query)`, or a screen with `title` and the query's
 * state while the project is loading or unavailable.
 */
const ProjectLoader = ({projectId, title, children}) => {
  const query = useCachedQuery(projectsApi.endpoints.getProject, projectId);
  if (query.data) {
    return children(query.data, query);
  }
  return (
    <Screen header={<Header title={title} />}>
      <QueryContent query={query} />
    </Screen>
  );
};

export default ProjectLoader;
