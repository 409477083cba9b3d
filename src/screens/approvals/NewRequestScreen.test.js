import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {drafts} from '@offline/drafts';
import {
  buildPerson,
  buildRequest,
  buildSteps,
  buildTemplate,
  SIGNED_IN_PERSON,
} from '@testing/builders/approvals';
import {
  buildErrorResponse,
  buildPage,
  startFakeServer,
} from '@testing/fakeServer';
import {pressButton, typeText} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import NewRequestScreen from './NewRequestScreen';

const AMOUNT_ERROR = {field: 'values.amount', code: 'decimal_parsing'};

const renderForm = async ({template = buildTemplate(), params, store} = {}) => {
  const calls = startFakeServer({
    'GET /templates': buildPage([template]),
    'GET /templates/template-1': template,
    'GET /requests/request-1': buildRequest(),
    'POST /requests': buildErrorResponse(422, 'invalid_input', [AMOUNT_ERROR]),
  });
  const view = renderScreen(NewRequestScreen, {
    params: {templateId: template.id, ...params},
    store,
  });
  await screen.findByText('Who approves');
  return {...view, calls};
};

const getSubmitButton = () => screen.getByRole('button', {name: 'Submit'});

const submitAmount = async amount => {
  await userEvent.paste(screen.getByLabelText('Amount'), amount);
  await userEvent.press(getSubmitButton());
};

test('shows an error under an empty required field', async () => {
  await renderForm();

  await submitAmount('');

  expect(await screen.findByText('Enter a number')).toBeOnTheScreen();
});

test('sends a normalized decimal and omits an empty optional field', async () => {
  const {calls} = await renderForm();

  await submitAmount('１,２８０.５０');

  const {body} = calls.find(({route}) => route === 'POST /requests');
  expect(body.values).toEqual({amount: '1280.50'});
});

test('offers both readings of an ambiguous number', async () => {
  await renderForm();
  await submitAmount('1,28');
  await screen.findByText('Did you mean 1.28 or 128?');

  await pressButton('1.28');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.28');
});

test("shows the server's field error and keeps the input", async () => {
  await renderForm();

  await submitAmount('42');

  expect(await screen.findByText(/That value can’t be used/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('42');
});

test('names a deactivated approver and disables Submit', async () => {
  const steps = buildSteps([
    buildPerson('Zhou Wen'),
    buildPerson('Gao Lei', {active: false}),
  ]);

  await renderForm({template: buildTemplate({steps})});

  expect(screen.getByText(/Gao Lei, the approver of step 2/)).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
});

test("marks the user's own step as self-approval", async () => {
  await renderForm({
    template: buildTemplate({steps: buildSteps([SIGNED_IN_PERSON])}),
  });

  expect(screen.getByText('Step 1 · Self-approval')).toBeOnTheScreen();
});

test('prefills the values of an earlier request', async () => {
  await renderForm({params: {sourceRequestId: 'request-1'}});

  expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Client visit');
});

test('"Start over" deletes a restored draft', async () => {
  const {store} = await renderForm();
  const getDrafts = () => drafts.selectEntries(store.getState());
  typeText('Purpose', 'Taxi');
  await waitFor(() => expect(getDrafts()).toHaveLength(1));
  screen.unmount();
  await renderForm({store});

  await pressButton('Start over');

  expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('');
  await waitFor(() => expect(getDrafts()).toEqual([]));
});

test('resubmits an unchanged restored draft with the same id', async () => {
  const getSentId = calls =>
    calls.find(({route}) => route === 'POST /requests').body.id;
  const {store, calls: firstCalls} = await renderForm();
  await submitAmount('42');
  screen.unmount();
  const {calls: secondCalls} = await renderForm({store});

  await userEvent.press(getSubmitButton());

  expect(getSentId(secondCalls)).toEqual(expect.any(String));
  expect(getSentId(secondCalls)).toBe(getSentId(firstCalls));
});
