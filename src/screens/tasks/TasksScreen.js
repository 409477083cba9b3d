import Folder from 'lucide-react-native/icons/folder';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {tasksApi} from '@api/tasksApi';
import IconButton from '@components/buttons/IconButton';
import Header from '@components/layout/Header';
import TabbedScreen from '@components/layout/TabbedScreen';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {useSearch} from '@hooks/useSearch';
import {useSheet} from '@hooks/useSheet';
import {ROUTES} from '@navigation/routeNames';
import TaskFilterSheet from './filters/TaskFilterSheet';
import {countFilters} from './filters/taskFilters';
import SegmentTaskList from './SegmentTaskList';

const SEGMENTS = ['mine', 'assignedByMe', 'overdue'];

const TasksScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const search = useSearch();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const [filtersBySegment, setFiltersBySegment] = useState({});
  const overdueCount = useCachedQuery(tasksApi.endpoints.getTaskCounts, {
    segment: 'overdue',
  }).data?.overdue;

  const activeSegment =
    SEGMENTS.find(segment => segment === route.params?.segment) ?? SEGMENTS[0];
  const getFilters = segment => filtersBySegment[segment] ?? {};
  const setFilters = (segment, filters) =>
    setFiltersBySegment({...filtersBySegment, [segment]: filters});
  const openEditor = () => navigation.navigate(ROUTES.taskEditor);

  const header = (
    <Header
      title={t('tabs.tasks')}
      leading="none"
      hasBorder={false}
      search={search}
      searchPlaceholder={t('tasks.search')}
      actions={
        <>
          <IconButton
            icon={ListFilter}
            label={t('common.filter')}
            badgeCount={countFilters(getFilters(activeSegment))}
            onPress={() => openSheet('filters')}
          />
          <IconButton
            icon={Folder}
            label={t('tasks.openProjects')}
            onPress={() => navigation.navigate(ROUTES.projects)}
          />
          <IconButton
            icon={Plus}
            label={t('tasks.newTask')}
            onPress={openEditor}
          />
        </>
      }
    />
  );

  return (
    <TabbedScreen
      header={header}
      tabs={SEGMENTS.map(key => ({
        key,
        label: t(`tasks.segments.${key}`),
        badgeCount: key === 'overdue' ? overdueCount : undefined,
      }))}
      activeKey={activeSegment}
      isSwipeEnabled={false}
      onChange={segment => navigation.setParams({segment})}
      renderTab={segment => (
        <SegmentTaskList
          segment={segment}
          filters={getFilters(segment)}
          searchQuery={search.query}
          onChangeFilters={filters => setFilters(segment, filters)}
          onCreateTask={openEditor}
        />
      )}>
      {sheetName === 'filters' && (
        <TaskFilterSheet
          filters={getFilters(activeSegment)}
          hasAssigneeFilter={activeSegment !== 'mine'}
          onChange={filters => setFilters(activeSegment, filters)}
          onClose={closeSheet}
        />
      )}
    </TabbedScreen>
  );
};
export default TasksScreen;
