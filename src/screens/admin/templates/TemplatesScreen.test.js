import {screen} from '@testing-library/react-native';
import {buildTemplate} from '@testing/builders/approvals';
import {buildPage, startFakeServer} from '@testing/fakeServer';
import {pressButton} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import TemplatesScreen from './TemplatesScreen';

const openTemplateMenu = async overrides => {
  let templates = [buildTemplate(overrides)];
  startFakeServer({
    'GET /templates': () => buildPage(templates),
    'GET /templates/counts': {blockedTemplateCount: 0, blockedRequestCount: 0},
    'PATCH /templates/template-1': ({body}) => {
      templates = [{...templates[0], ...body}];
    },
    'DELETE /templates/template-1': () => {
      templates = [];
    },
  });
  renderScreen(TemplatesScreen);
  await pressButton('More actions for Expense claim');
};

test('deletes an unused template after confirmation', async () => {
  await openTemplateMenu();
  await pressButton('Delete');

  await pressButton('Delete template');

  expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
});

test('does not offer to delete a template in use', async () => {
  await openTemplateMenu({isInUse: true});

  expect(await screen.findByText('Deactivate')).toBeOnTheScreen();
  expect(screen.queryByText('Delete')).not.toBeOnTheScreen();
});

test('marks a template as deactivated', async () => {
  await openTemplateMenu();

  await pressButton(/^Deactivate/);

  expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
});
