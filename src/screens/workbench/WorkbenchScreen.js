import {workbenchApi} from '@api/workbenchApi';
import QueryContent from '@components/layout/QueryContent';
import Screen from '@components/layout/Screen';
import {useCachedQuery} from '@hooks/useCachedQuery';
import CheckInCard from '@screens/attendance/CheckInCard';
import CountTiles from './CountTiles';
import DueTodaySection from './DueTodaySection';
import RecentProjectsSection from './RecentProjectsSection';
import SetupGuide from './SetupGuide';
import WorkbenchHeader from './WorkbenchHeader';

/** @param {import('@api/generated/schema').Workbench} workbench */
const renderCards = workbench => (
  <>
    {workbench.setup && <SetupGuide setup={workbench.setup} />}
    <CheckInCard attendance={workbench.attendance} />
    <CountTiles workbench={workbench} />
    <DueTodaySection workbench={workbench} />
    <RecentProjectsSection projects={workbench.recentProjects} />
  </>
);

const WorkbenchScreen = () => {
  const query = useCachedQuery(workbenchApi.endpoints.getWorkbench);
  return (
    <Screen
      header={
        <WorkbenchHeader
          unreadCount={query.data?.unreadNotificationCount ?? 0}
        />
      }>
      <QueryContent query={query}>{renderCards}</QueryContent>
    </Screen>
  );
};
export default WorkbenchScreen;
