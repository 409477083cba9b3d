/** @returns {import('@api/generated/schema').NotificationResponse} */
export const buildNotification = overrides => ({
  id: 'notification-1',
  kind: 'taskAssigned',
  actorId: 'user-2',
  actorName: 'Zhou Wen',
  targetType: 'task',
  targetId: 'task-1',
  targetTitle: 'Order chairs',
  submitterName: null,
  recordCount: 1,
  overdueCount: 0,
  excerpt: null,
  shouldAlert: true,
  createdAt: '2027-01-08T01:20:00Z',
  readAt: null,
  ...overrides,
});
