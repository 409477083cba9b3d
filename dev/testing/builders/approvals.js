import {buildUser} from './users';

const SUBMISSION_TIME = '2027-01-05T01:20:00Z';

export const buildPerson = (name, overrides) => ({
  id: `user-${name}`,
  name,
  active: true,
  departmentName: null,
  ...overrides,
});

export const SIGNED_IN_PERSON = buildPerson('Lin Mei', {id: buildUser().id});

export const buildSteps = approvers =>
  approvers.map((approver, index) => ({
    order: index + 1,
    approverId: approver.id,
    approver,
    status: index === 0 ? 'current' : 'upcoming',
    isSelfApproval: false,
  }));

/** @returns {import('@api/generated/schema').TemplateResponse} */
export const buildTemplate = overrides => ({
  id: 'template-1',
  name: 'Expense claim',
  icon: 'expense',
  fields: [
    {key: 'amount', label: 'Amount', type: 'number', required: true},
    {key: 'purpose', label: 'Purpose', type: 'text', required: false},
  ],
  steps: buildSteps([buildPerson('Zhou Wen')]),
  ccUsers: [],
  isLeave: false,
  active: true,
  isInUse: false,
  needsApprover: false,
  ...overrides,
});

/**
 * A request that awaits the signed-in user.
 * @returns {import('@api/generated/schema').RequestResponse}
 */
export const buildRequest = overrides => ({
  id: 'request-1',
  templateId: 'template-1',
  title: 'Expense claim',
  icon: 'expense',
  state: 'pending',
  submitter: buildPerson('Chen Jie'),
  fields: buildTemplate().fields,
  values: {amount: '1280.50', purpose: 'Client visit'},
  isLeave: false,
  attachments: [],
  steps: buildSteps([SIGNED_IN_PERSON]),
  stepCount: 1,
  currentStep: 1,
  currentApprover: SIGNED_IN_PERSON,
  actions: [],
  reassignments: [],
  readStatuses: [],
  allowedActions: ['approve', 'reject', 'comment'],
  nextReminderAt: null,
  createdAt: SUBMISSION_TIME,
  updatedAt: SUBMISSION_TIME,
  ...overrides,
});
