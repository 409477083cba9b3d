import {projectsApi} from '@api/projectsApi';
import {useCachedQuery} from '@hooks/useCachedQuery';

/**
 * Returns the `project` of `projectId` once it has loaded, and the `people` for
 * `PeoplePickerSheet`: its active members, or undefined for all staff.
 */
export const useAssigneeCandidates = projectId => {
  const {data: project} = useCachedQuery(
    projectsApi.endpoints.getProject,
    projectId,
    {skip: !projectId},
  );
  if (!projectId) {
    return {};
  }
  return {project, people: project?.members.filter(({active}) => active) ?? []};
};
