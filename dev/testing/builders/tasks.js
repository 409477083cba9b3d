import {buildProject} from './projects';

/** @returns {import('@api/generated/schema').TaskResponse} */
export const buildTask = overrides => ({
  id: 'task-1',
  title: 'Order chairs',
  description: '',
  projectId: buildProject().id,
  projectName: buildProject().name,
  assigneeId: 'user-1',
  assigneeName: 'Lin Mei',
  assigneeReadAt: '2027-01-04T02:00:00Z',
  creatorId: 'user-1',
  creatorName: 'Lin Mei',
  createdAt: '2027-01-04T01:00:00Z',
  dueDate: null,
  priority: 'normal',
  status: 'todo',
  checklist: [],
  attachments: [],
  allowedActions: ['edit', 'delete', 'comment'],
  ...overrides,
});
