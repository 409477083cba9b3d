const buildMember = (id, name, openTaskCount) => ({
  id,
  name,
  active: true,
  email: `${id}@example.com`,
  departmentName: null,
  openTaskCount,
});

const MEMBERS = [
  buildMember('user-1', 'Lin Mei', 1),
  buildMember('user-2', 'Chen Jie', 2),
  buildMember('user-3', 'He Tao', 0),
];

/** @returns {import('@api/generated/schema').ProjectResponse} */
export const buildProject = overrides => ({
  id: 'project-1',
  companyId: 'company-1',
  name: 'Office fit-out',
  description: '',
  status: 'active',
  dueDate: null,
  daysUntilDue: null,
  createdAt: '2027-01-04T02:00:00Z',
  managerId: MEMBERS[0].id,
  manager: MEMBERS[0],
  memberCount: MEMBERS.length,
  memberIds: MEMBERS.map(member => member.id),
  memberPreview: MEMBERS,
  members: MEMBERS,
  taskCount: 4,
  doneCount: 1,
  overdueCount: 0,
  progressPercent: 25,
  allowedActions: [
    'edit',
    'manageMembers',
    'createTask',
    'duplicate',
    'archive',
    'delete',
  ],
  ...overrides,
});
