/**
 * Cache tags. A query of one record provides `{type, id}`; a list or summary
 * provides `getListTag(type)`. Invalidating a bare type refreshes both.
 */
export const TAG_TYPES = [
  'Activity',
  'Attendance',
  'AttendanceRule',
  'Comment',
  'Department',
  'Me',
  'Notification',
  'Project',
  'Request',
  'Task',
  'Template',
  'User',
];

export const getListTag = type => ({type, id: 'LIST'});

/** Returns the tags that a change to one record makes stale. */
export const getChangeTags = (type, id) => [{type, id}, getListTag(type)];
