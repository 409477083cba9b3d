import {projectsApi} from '@api/projectsApi';
import QueryFallbackScreen from '@components/layout/QueryFallbackScreen';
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
  return <QueryFallbackScreen title={title} query={query} />;
};
export default ProjectLoader;
