import {getButton, getSheet} from '../support/locators';

const TASK_TITLES = [
  'Order chairs',
  'Book movers',
  'Paint the wall',
  'Test the network',
];

/** Creates a company whose admin manages a project with four tasks of `member`. */
export const createProjectTeam = async (server, projectValues) => {
  const admin = await server.createCompany();
  const member = await server.createColleague(admin, {name: 'Chen Jie'});
  const project = await admin.callApi('POST', '/projects', {
    name: 'Office fit-out',
    memberIds: [member.id],
    ...projectValues,
  });
  const {items: tasks} = await admin.callApi('POST', '/tasks/bulk-create', {
    projectId: project.id,
    assigneeId: member.id,
    tasks: TASK_TITLES.map(title => ({title})),
  });
  return {admin, member, project, tasks, path: `/projects/${project.id}`};
};

export const chooseMenuItem = async (page, t, labelKey) => {
  await getButton(page, t('common.moreActions')).click();
  await getButton(getSheet(page), t(labelKey)).click();
};
