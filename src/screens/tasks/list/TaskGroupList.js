import ListFilter from 'lucide-react-native/icons/list-filter';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import CardSegment from '@components/cards/CardSegment';
import TaskRow from '@components/cards/TaskRow';
import QueryList from '@components/lists/QueryList';
import {countFilters} from '../filters/taskFilters';
import SelectionBar from '../selection/SelectionBar';
import {useTaskSelection} from '../selection/useTaskSelection';
import {buildListRows} from './buildListRows';
import GroupHeader from './GroupHeader';
import NextPageRow from './NextPageRow';

// Leaves room for the row that each added task inserts above the input.
const KEYBOARD_CLEARANCE = 100;

const ListScrollView = props => (
  <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />
);

const getRowType = row => row.type;

/**
 * A virtualized list of collapsible task groups, with long-press selection.
 *
 * @param {object} props `groups` and `query` come from useTaskGroups.js.
 * @param {(group: object) => object} props.getRowProps Props of `TaskRow`.
 * @param {React.ReactNode} [props.addRow] Ends the To do group.
 */
const TaskGroupList = ({
  groups,
  query,
  filters,
  searchQuery,
  emptyState,
  header = <View />,
  addRow,
  floatingButton,
  getRowProps,
  onChangeFilters,
}) => {
  const {t} = useTranslation();
  const selection = useTaskSelection(groups?.flatMap(({tasks}) => tasks) ?? []);
  const [expansions, setExpansions] = useState({});
  const [viewablePageRowId, setViewablePageRowId] = useState();

  const isFiltered = countFilters(filters) > 0;
  const hasOpenRows =
    Boolean(addRow) ||
    groups?.some(({key, count}) => key !== 'done' && count > 0);
  const collapsesDone = hasOpenRows && !isFiltered && !searchQuery;
  const isGroupExpanded = key =>
    expansions[key] ?? !(key === 'done' && collapsesDone);
  const addRowGroupKey = addRow ? 'todo' : undefined;

  const trackViewablePageRow = useCallback(({viewableItems}) => {
    const token = viewableItems.find(({item}) => item?.type === 'nextPage');
    setViewablePageRowId(token?.item.id);
  }, []);

  const renderCardContent = ({type, id, task, group}) => {
    if (type === 'add') {
      return addRow;
    }
    if (type === 'nextPage') {
      return (
        <NextPageRow
          query={group.query}
          isViewable={id === viewablePageRowId}
        />
      );
    }
    return (
      <TaskRow
        task={task}
        isSelecting={selection.isActive}
        isSelected={selection.includesTask(task)}
        onToggleSelection={selection.toggleTask}
        {...getRowProps(group)}
      />
    );
  };

  const renderRow = ({item: row}) =>
    row.type === 'header' ? (
      <GroupHeader
        group={row.group}
        isExpanded={row.isExpanded}
        selection={selection}
        onToggle={() =>
          setExpansions({...expansions, [row.id]: !row.isExpanded})
        }
      />
    ) : (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        {renderCardContent(row)}
      </CardSegment>
    );

  const noMatchesState = {
    icon: ListFilter,
    title: t('tasks.empty.filtered.title'),
    message: t('tasks.empty.filtered.message'),
    action: {
      label: t('tasks.filters.clear'),
      variant: 'secondary',
      onPress: () => onChangeFilters({sort: filters.sort}),
    },
  };

  return (
    <>
      <QueryList
        query={query}
        rows={
          groups && buildListRows(groups, {isGroupExpanded, addRowGroupKey})
        }
        renderItem={renderRow}
        getItemType={getRowType}
        header={header}
        searchQuery={searchQuery}
        emptyState={isFiltered ? noMatchesState : emptyState}
        hasFloatingButton={Boolean(floatingButton)}
        renderScrollComponent={ListScrollView}
        onViewableItemsChanged={trackViewablePageRow}
      />
      {selection.isActive ? (
        <SelectionBar selection={selection} />
      ) : (
        floatingButton
      )}
    </>
  );
};
export default TaskGroupList;
