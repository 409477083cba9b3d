import CheckCheck from 'lucide-react-native/icons/check-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useTranslation} from 'react-i18next';
import {buildFilterParams} from './filters/taskFilters';
import TaskGroupList from './list/TaskGroupList';
import {useSegmentGroups} from './list/useTaskGroups';

const EMPTY_ILLUSTRATIONS = {
  mine: {icon: ListPlus},
  assignedByMe: {icon: UserRoundPlus},
  overdue: {icon: CheckCheck, variant: 'green'},
};

const SegmentTaskList = ({
  segment,
  filters,
  searchQuery,
  onChangeFilters,
  onCreateTask,
}) => {
  const {t} = useTranslation();
  const {groups, query} = useSegmentGroups({
    segment,
    ...buildFilterParams(filters, searchQuery),
  });

  const getRowProps = ({key}) => {
    const isDelegated =
      segment === 'assignedByMe' || key === 'assignedToOthers';
    return {
      showsProject: true,
      showsDueDate: key !== 'dueToday',
      showsAssignee: isDelegated,
      showsReadStatus: isDelegated,
    };
  };

  return (
    <TaskGroupList
      groups={groups}
      query={query}
      filters={filters}
      searchQuery={searchQuery}
      emptyState={{
        ...EMPTY_ILLUSTRATIONS[segment],
        title: t(`tasks.empty.${segment}.title`),
        message: t(`tasks.empty.${segment}.message`),
        action: {
          label: t('tasks.empty.action'),
          icon: Plus,
          onPress: onCreateTask,
        },
      }}
      getRowProps={getRowProps}
      onChangeFilters={onChangeFilters}
    />
  );
};
export default SegmentTaskList;
