import {tasksApi} from '@api/tasksApi';
import CardSegment from '@components/cards/CardSegment';
import TaskRow from '@components/cards/TaskRow';
import QueryList from '@components/lists/QueryList';
import {usePagedQuery} from '@hooks/usePagedQuery';

const TaskMatches = ({searchQuery}) => {
  const query = usePagedQuery(tasksApi.endpoints.listTasks, {
    query: searchQuery,
    sort: 'newest',
  });
  return (
    <QueryList
      query={query}
      searchQuery={searchQuery}
      renderItem={({item, index}) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === query.items.length - 1}>
          <TaskRow task={item} showProject showAssignee />
        </CardSegment>
      )}
    />
  );
};

export default TaskMatches;
