import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {
  buildTitles,
  createTaskTeam,
  getRelativeDate,
  getTaskRow,
  openInlineAdd,
  selectTask,
} from './helpers';

/** Returns a list that receives the path of each write that `page` sends. */
const recordWritePaths = page => {
  const paths = [];
  page.on('request', request => {
    if (['POST', 'PATCH'].includes(request.method())) {
      paths.push(new URL(request.url()).pathname);
    }
  });
  return paths;
};

test('200 pasted lines become 200 tasks in one call', async ({
  server,
  openApp,
  t,
}) => {
  const team = await createTaskTeam(server);
  const titles = buildTitles(200);
  const page = await openApp({account: team.manager, path: team.projectPath});
  const input = await openInlineAdd(page, t);
  const writePaths = recordWritePaths(page);

  await input.fill(
    titles.map((title, index) => `${index + 1}. ${title}`).join('\r\n\r\n'),
  );
  await getButton(page, 'Create 200 tasks').click();

  await expect(page.getByText('200 tasks created')).toBeVisible();
  expect(writePaths).toEqual(['/tasks/bulk-create']);
  expect((await team.listTasks()).map(({title}) => title)).toEqual(titles);
});

test('60 due dates move in one call', async ({server, openApp}) => {
  const team = await createTaskTeam(server);
  const [dueDate, expectedDueDate] = [getRelativeDate(3), getRelativeDate(10)];
  await team.createTasks(buildTitles(60), {dueDate});
  const page = await openApp({account: team.manager, path: team.projectPath});
  await selectTask(page, 'Desk 1 setup');
  const writePaths = recordWritePaths(page);

  await getButton(page, 'Select all').click();
  await getButton(page, 'Dates').click();
  await getButton(page, 'Shift 60 due dates').click();

  await expect(page.getByText('60 tasks updated')).toBeVisible();
  expect(writePaths).toEqual(['/tasks/bulk-update']);
  expect(await team.listTasks()).toMatchObject(
    Array(60).fill({dueDate: expectedDueDate}),
  );
});

test('scrolling to the end of a group loads its next page', async ({
  server,
  openApp,
}) => {
  const team = await createTaskTeam(server);
  await team.createTasks(buildTitles(60), {status: 'done'});
  const page = await openApp({account: team.manager, path: team.projectPath});
  await getButton(page, 'Done 60').click();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await getTaskRow(page, 'Desk 60 setup').count()).toBe(1);
  }).toPass({intervals: [200]});
});
