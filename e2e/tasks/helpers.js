import {getButton} from '../support/locators';

const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_PRESS_MS = 700;

/** Returns the date `dayOffset` days from today in the test companies' timezone. */
export const getRelativeDate = dayOffset =>
  new Date(Date.now() + dayOffset * DAY_MS).toLocaleDateString('sv', {
    timeZone: 'Asia/Shanghai',
  });

/** Creates a company whose manager and member share one project. */
export const createTaskTeam = async (
  server,
  {projectName = 'Office fit-out', memberName = 'Chen Jie'} = {},
) => {
  const admin = await server.createCompany();
  const manager = await server.createColleague(admin, {
    name: 'Zhou Wen',
    role: 'manager',
  });
  const member = await server.createColleague(admin, {name: memberName});
  const project = await manager.callApi('POST', '/projects', {
    name: projectName,
    memberIds: [member.id],
  });
  const sharedValues = {projectId: project.id, assigneeId: member.id};
  return {
    manager,
    member,
    projectPath: `/projects/${project.id}`,
    createTask: values =>
      manager.callApi('POST', '/tasks', {...sharedValues, ...values}),
    createTasks: (titles, values) =>
      manager.callApi('POST', '/tasks/bulk-create', {
        ...sharedValues,
        ...values,
        tasks: titles.map(title => ({title})),
      }),
    listTasks: async () =>
      (await manager.callApi('GET', '/tasks?limit=200')).items,
  };
};

export const buildTitles = count =>
  Array.from({length: count}, (_, index) => `Desk ${index + 1} setup`);

export const getTaskRow = (page, title) =>
  page.getByRole('button').filter({hasText: title});

export const selectTask = (page, title) =>
  getTaskRow(page, title).click({delay: LONG_PRESS_MS});

/** Drags a row by `distance` points, and leaves the pointer down. */
export const dragTaskRow = async (page, title, distance) => {
  await getTaskRow(page, title).hover();
  const box = await getTaskRow(page, title).boundingBox();
  await page.mouse.down();
  await page.mouse.move(
    box.x + box.width / 2 + distance,
    box.y + box.height / 2,
    {steps: 8},
  );
};

/** Opens the inline input of a project's task list and returns it. */
export const openInlineAdd = async (page, t) => {
  await getButton(page, t('tasks.add.label')).click();
  return page.getByRole('textbox', {name: t('tasks.add.label')});
};
