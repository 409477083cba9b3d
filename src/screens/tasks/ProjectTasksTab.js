import {useNavigation} from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import FloatingButton from '@components/buttons/FloatingButton';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useSheet} from '@hooks/useSheet';
import {ROUTES} from '@navigation/routeNames';
import {enqueueNewTask} from '@offline/taskWrites';
import ProjectFilterChips from './filters/ProjectFilterChips';
import {buildFilterParams} from './filters/taskFilters';
import InlineAddRow from './InlineAddRow';
import TaskGroupList from './list/TaskGroupList';
import {useStatusGroups} from './list/useTaskGroups';
import PastePreviewSheet from './paste/PastePreviewSheet';

const getRowProps = () => ({showsAssignee: true});

/**
 * @param {object} props
 * @param {import('@api/generated/schema').ProjectResponse} props.project
 * @param {import('./filters/taskFilters').TaskFilters} props.filters
 */
const ProjectTasksTab = ({project, searchQuery, filters, onChangeFilters}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const {sheetName, sheetData, openSheet, closeSheet} = useSheet();
  const [isAdding, setIsAdding] = useState(false);
  const projectId = project.id;
  const {groups, query} = useStatusGroups({
    projectId,
    ...buildFilterParams(filters, searchQuery),
  });

  // An added task takes the filtered values, so that it appears in the list.
  const priority = filters.priority ?? 'normal';
  const assignee =
    project.members.find(
      ({id, active}) => active && id === (filters.assigneeId ?? user.id),
    ) ?? project.manager;

  const canCreate = project.allowedActions.includes('createTask');
  const hasTasks = groups?.some(({count}) => count > 0);
  const hasAddRow =
    canCreate && !searchQuery && !filters.due && (hasTasks || isAdding);

  const addTask = ({id, text}) =>
    dispatch(
      enqueueNewTask(
        {id, title: text, projectId, assigneeId: assignee.id, priority},
        {assigneeName: assignee.name, projectName: project.name},
      ),
    );

  const addRow = hasAddRow && (
    <InlineAddRow
      label={t('tasks.add.label')}
      placeholder={t('tasks.add.placeholder')}
      isOpen={isAdding}
      onChangeOpen={setIsAdding}
      onAdd={addTask}
      onPasteLines={(titles, clearInput) =>
        openSheet('paste', {titles, clearInput})
      }
    />
  );
  const floatingButton = canCreate && !(hasAddRow && isAdding) && (
    <FloatingButton
      label={t('tasks.newTask')}
      onPress={() =>
        navigation.navigate(ROUTES.taskEditor, {
          projectId,
          projectName: project.name,
        })
      }
    />
  );

  return (
    <>
      <TaskGroupList
        groups={groups}
        query={query}
        filters={filters}
        searchQuery={searchQuery}
        header={
          <ProjectFilterChips
            project={project}
            filters={filters}
            onChange={onChangeFilters}
          />
        }
        emptyState={{
          icon: ListPlus,
          title: t('tasks.empty.project.title'),
          message: canCreate && t('tasks.empty.project.message'),
          action: canCreate && {
            label: t('tasks.add.label'),
            icon: Plus,
            onPress: () => setIsAdding(true),
          },
        }}
        addRow={addRow}
        floatingButton={floatingButton}
        getRowProps={getRowProps}
        onChangeFilters={onChangeFilters}
      />
      {sheetName === 'paste' && (
        <PastePreviewSheet
          project={project}
          titles={sheetData.titles}
          assignee={assignee}
          priority={priority}
          onCreated={sheetData.clearInput}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
export default ProjectTasksTab;
