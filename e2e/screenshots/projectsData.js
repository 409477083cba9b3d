const LONG_PROJECT_NAMES = {
  en: 'Relocation of the regional headquarters and the consolidation of three warehouses in East China',
  zh: '华东区域总部搬迁暨上海、杭州、苏州三地仓库整合与智能化改造项目第二阶段实施及验收工作',
};
const LONG_USER_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';

export const signInDemoAdmin = server =>
  server.signIn('lin.mei@harbour.example');

/** Creates a company with long names and a project of several hundred tasks. */
export const createLongProject = async (server, locale) => {
  const name = LONG_PROJECT_NAMES[locale];
  const account = await server.createCompany({adminName: LONG_USER_NAME});
  const member = await server.createColleague(account, {
    name: '阿卜杜热合曼·买买提艾力·吐尔逊江·阿不都克里木',
  });
  const {today} = await account.callApi('GET', '/workbench');
  const project = await account.callApi('POST', '/projects', {
    name,
    description: `${name}\n`.repeat(4),
    dueDate: today,
    memberIds: [member.id],
  });
  const taskBatches = [
    {assigneeId: account.id, dueDate: today},
    {assigneeId: member.id, dueDate: '2020-01-01'},
    {assigneeId: member.id, status: 'done'},
  ];
  for (const values of taskBatches) {
    await account.callApi('POST', '/tasks/bulk-create', {
      ...values,
      projectId: project.id,
      tasks: Array(120).fill({title: name}),
    });
  }
  return {account, member, name, path: `/projects/${project.id}`};
};
