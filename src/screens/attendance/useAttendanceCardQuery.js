import {workbenchApi} from '@api/workbenchApi';
import {useCachedQuery} from '@hooks/useCachedQuery';

/**
 * Queries the Workbench's `AttendanceCard`, which holds the rule. The app starts
 * on the Workbench, so this response is also available offline.
 */
export const useAttendanceCardQuery = () => {
  const query = useCachedQuery(workbenchApi.endpoints.getWorkbench);
  return {...query, data: query.data?.attendance};
};
