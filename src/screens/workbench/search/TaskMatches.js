import {tasksApi} from '@api/tasksApi';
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
      isSingleCard
      query={query}
      searchQuery={searchQuery}
      renderItem={({item}) => (
        <TaskRow task={item} showsProject showsAssignee />
      )}
    />
  );
};
export default TaskMatches;
