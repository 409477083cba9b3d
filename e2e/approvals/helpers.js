import {getButton} from '../support/locators';

const EXPENSE_FIELDS = [
  {key: 'amount', label: 'Amount', type: 'number', required: true},
  {key: 'purpose', label: 'Purpose', type: 'text', required: true},
  {key: 'receipts', label: 'Receipts', type: 'attachment', required: false},
];

export const buildSteps = approvers =>
  approvers.map(({id}, index) => ({order: index + 1, approverId: id}));

/** Creates a company whose template has two approvers and a CC user. */
export const createApprovalTeam = async server => {
  const admin = await server.createCompany();
  const [submitter, firstApprover, secondApprover, ccUser] = await Promise.all(
    ['Chen Jie', 'Zhou Wen', 'Wang Fang', 'Sun Yi'].map(name =>
      server.createColleague(admin, {name}),
    ),
  );
  const template = await admin.callApi('POST', '/templates', {
    name: 'Expense claim',
    icon: 'expense',
    fields: EXPENSE_FIELDS,
    steps: buildSteps([firstApprover, secondApprover]),
    ccIds: [ccUser.id],
  });

  /** Resolves to the request's path, which is the same in the API and the app. */
  const submitRequest = async values => {
    const request = await submitter.callApi('POST', '/requests', {
      templateId: template.id,
      values: {amount: '1280.50', purpose: 'Client visit', ...values},
    });
    return `/requests/${request.id}`;
  };

  return {
    admin,
    submitter,
    firstApprover,
    secondApprover,
    ccUser,
    template,
    submitRequest,
  };
};

/** Clicks the list row or option whose text includes `name`. */
export const clickRow = (page, name, role = 'button') =>
  page.getByRole(role, {name}).first().click();

export const approveRequest = async page => {
  await getButton(page, 'Approve').click();
  await getButton(page, 'Approve request').click();
};
