import {expect, test} from '../support/fixtures';
import {getButton, getSheet} from '../support/locators';
import {createAssignedTask, sendComment} from './helpers';

test('a comment with a mention reaches the colleague live and notifies them', async ({
  server,
  openApp,
}) => {
  const {admin, colleague, path} = await createAssignedTask(server);
  const colleaguePage = await openApp({account: colleague, path});
  await expect(colleaguePage.getByText('No comments yet.')).toBeVisible();
  const page = await openApp({account: admin, path});
  const input = page.getByRole('textbox', {name: 'Write a comment'});

  await input.pressSequentially('@');
  await getSheet(page).getByRole('button', {name: 'Zhou Wen'}).click();
  await expect(input).toHaveValue('@Zhou Wen ');
  await page.keyboard.type('which quote?');
  await getButton(page, 'Send comment').click();

  await expect(
    colleaguePage.getByText('@Zhou Wen which quote?', {exact: true}),
  ).toBeVisible();
  const {items} = await colleague.callApi('GET', '/notifications');
  expect(items.map(({kind}) => kind)).toContain('mentioned');
});

test('only the author can delete a comment', async ({server, openApp, t}) => {
  const {admin, colleague, path} = await createAssignedTask(server);
  await colleague.callApi('POST', `${path}/comments`, {
    text: 'Two quotes are in.',
  });
  const page = await openApp({account: admin, path});
  await sendComment(page, t, 'Wrong task, sorry.');
  await expect(getButton(page, 'Delete comment')).toHaveCount(1);

  await getButton(page, 'Delete comment').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Wrong task, sorry.')).toBeHidden();
  await expect(page.getByText('Two quotes are in.')).toBeVisible();
});
