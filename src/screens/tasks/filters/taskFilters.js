/**
 * @typedef {object} TaskFilters
 * @property {string} [assigneeId]
 * @property {string} [assigneeName] Shown for an assignee outside a project.
 * @property {string} [priority]
 * @property {string} [due] A value of `DUE_FILTERS`.
 * @property {string} [sort] A value of `TASK_SORTS`.
 */

export const DUE_FILTERS = ['overdue', 'today', 'next7Days', 'none'];
export const TASK_SORTS = ['dueDate', 'priority', 'newest'];

export const countFilters = ({assigneeId, priority, due}) =>
  [assigneeId, priority, due].filter(Boolean).length;

/** Returns the query parameters of a task list. */
export const buildFilterParams = (
  {assigneeId, priority, due, sort},
  searchQuery,
) => ({
  assigneeId,
  priority,
  due,
  sort,
  query: searchQuery || undefined,
});
