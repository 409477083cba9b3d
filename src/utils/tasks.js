import {t} from 'i18next';
import {countDaysBetween} from './dates';

export const canEditTask = task => task.allowedActions.includes('edit');

export const canDeleteTask = task => task.allowedActions.includes('delete');

export const getAssignee = task => ({
  id: task.assigneeId,
  name: task.assigneeName,
});

/**
 * Classifies `task` by its due date. Unlike the response's `isOverdue`, this
 * stays correct for queued changes and for a cached row after midnight.
 * @returns {'done' | 'noDueDate' | 'overdue' | 'dueToday' | 'dueLater'}
 */
export const getDueCategory = ({status, dueDate}, today) => {
  if (status === 'done') {
    return 'done';
  }
  if (!dueDate) {
    return 'noDueDate';
  }
  if (dueDate === today) {
    return 'dueToday';
  }
  return dueDate < today ? 'overdue' : 'dueLater';
};

const DUE_COLORS = {overdue: 'red', dueToday: 'amber'};

/** Returns the `text` of a task's due date, and a `color` if it is urgent. */
export const describeDueDate = (task, {today, formatRelativeDate}) => {
  const category = getDueCategory(task, today);
  const overdueDayCount = countDaysBetween(task.dueDate, today);
  return {
    color: DUE_COLORS[category],
    text:
      category === 'overdue' && overdueDayCount > 1
        ? t('tasks.daysOverdue', {count: overdueDayCount})
        : formatRelativeDate(task.dueDate),
  };
};
