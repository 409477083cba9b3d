import {screen, userEvent} from '@testing-library/react-native';
import {
  buildPerson,
  buildSteps,
  buildTemplate,
} from '@testing/builders/approvals';
import {
  buildErrorResponse,
  buildPage,
  startFakeServer,
} from '@testing/fakeServer';
import {pressButton} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import TemplateEditorScreen from './TemplateEditorScreen';

const UPDATE_ROUTE = 'PATCH /templates/template-1';

/** Opens a template, and returns a function that saves it and resolves to the sent body. */
const renderEditor = overrides => {
  const template = buildTemplate(overrides);
  const calls = startFakeServer({
    'GET /templates': buildPage([template]),
    'GET /templates/template-1': template,
    [UPDATE_ROUTE]: buildErrorResponse(500, 'internal_error'),
  });
  renderScreen(TemplateEditorScreen, {params: {templateId: template.id}});
  return async () => {
    await pressButton('Save');
    return calls.find(({route}) => route === UPDATE_ROUTE)?.body;
  };
};

test('saves reordered fields', async () => {
  const saveTemplate = renderEditor();
  await pressButton('Reorder');

  await pressButton('Move Purpose up');

  const {fields} = await saveTemplate();
  expect(fields.map(({key}) => key)).toEqual(['purpose', 'amount']);
});

test('generates the key of a new field', async () => {
  const saveTemplate = renderEditor({fields: []});
  await pressButton('Add a field');
  await userEvent.paste(await screen.findByLabelText('Label'), '加班时长');
  await userEvent.press(screen.getByRole('radio', {name: 'Number'}));

  await pressButton('Done');

  const {fields} = await saveTemplate();
  expect(fields).toEqual([
    {
      key: expect.stringMatching(/^[\w-]+$/),
      label: '加班时长',
      type: 'number',
      required: true,
    },
  ]);
});

test('renumbers the steps after a removal', async () => {
  const remainingApprover = buildPerson('Sun Yi');
  const saveTemplate = renderEditor({
    steps: buildSteps([buildPerson('Zhou Wen'), remainingApprover]),
  });

  await pressButton('Remove Zhou Wen');

  const {steps} = await saveTemplate();
  expect(steps).toEqual([{order: 1, approverId: remainingApprover.id}]);
});

test.each([
  ['no approver', {steps: []}, /Add at least one approver/],
  [
    'a deactivated approver',
    {steps: buildSteps([buildPerson('Gao Lei', {active: false})])},
    /Choose another person/,
  ],
  [
    'a leave mark but no date range',
    {isLeave: true},
    /exactly one required date range/,
  ],
])(
  'does not save a template with %s',
  async (_description, overrides, expectedError) => {
    const saveTemplate = renderEditor(overrides);

    const body = await saveTemplate();

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(body).toBeUndefined();
  },
);
