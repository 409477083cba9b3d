import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAndroidBack} from '@hooks/useAndroidBack';
import {useToast} from '@hooks/useToast';
import {canEditTask} from '@utils/tasks';

const changeMembership = (ids, tasks, isMember) => {
  const newIds = new Set(ids);
  for (const {id} of tasks) {
    if (isMember) {
      newIds.add(id);
    } else {
      newIds.delete(id);
    }
  }
  return newIds;
};

/** Tracks which editable `listedTasks` are selected. Back ends the selection. */
export const useTaskSelection = listedTasks => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const [selectedIds, setSelectedIds] = useState(() => new Set());

  const includesTask = task => selectedIds.has(task.id);
  const includesAllTasks = tasks =>
    tasks.some(includesTask) && tasks.filter(canEditTask).every(includesTask);
  const selectedTasks = listedTasks.filter(includesTask).filter(canEditTask);
  const isActive = selectedTasks.length > 0;

  // Stable, because it is a prop of every memoized row.
  const toggleTask = useCallback(
    task => {
      if (canEditTask(task)) {
        setSelectedIds(ids => changeMembership(ids, [task], !ids.has(task.id)));
      } else {
        showToast(t('tasks.notEditable'), {tone: 'info'});
      }
    },
    [showToast, t],
  );
  const toggleAllTasks = tasks =>
    setSelectedIds(
      changeMembership(
        selectedIds,
        tasks.filter(canEditTask),
        !includesAllTasks(tasks),
      ),
    );
  const clearSelection = () => setSelectedIds(new Set());

  // Tasks that a filter has hidden must not return as selected.
  if (!isActive && selectedIds.size > 0) {
    clearSelection();
  }
  usePreventRemove(isActive, clearSelection);
  useAndroidBack(isActive, clearSelection);

  return {
    isActive,
    tasks: selectedTasks,
    includesTask,
    includesAllTasks,
    toggleTask,
    toggleAllTasks,
    clearSelection,
  };
};
