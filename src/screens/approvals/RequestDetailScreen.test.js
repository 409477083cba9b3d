import {act, screen, waitFor} from '@testing-library/react-native';
import {revalidateQueries} from '@api/api';
import {connectionChanged} from '@redux/slices/connectivitySlice';
import {
  buildPerson,
  buildRequest,
  buildSteps,
  SIGNED_IN_PERSON,
} from '@testing/builders/approvals';
import {
  buildErrorResponse,
  buildPage,
  startFakeServer,
} from '@testing/fakeServer';
import {pressButton} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import RequestDetailScreen from './RequestDetailScreen';

const DETAIL_ROUTE = 'GET /requests/request-1';
const ACTION_ROUTE = 'POST /requests/request-1/actions';
const READ_ROUTE = 'POST /requests/request-1/read';

const renderDetail = async overrides => {
  const routes = {
    [DETAIL_ROUTE]: buildRequest(overrides),
    [ACTION_ROUTE]: buildErrorResponse(409, 'request_finished'),
    [READ_ROUTE]: null,
    'GET /requests': buildPage([]),
    'GET /requests/request-1/comments': buildPage([]),
  };
  const calls = startFakeServer(routes);
  const getCalls = route => calls.filter(call => call.route === route);
  const {store} = renderScreen(RequestDetailScreen, {
    params: {requestId: 'request-1'},
  });
  await screen.findByText(/No comments/);
  return {routes, getCalls, store};
};

test('sends one read receipt when it opens', async () => {
  const {getCalls} = await renderDetail();

  await waitFor(() => expect(getCalls(DETAIL_ROUTE)).toHaveLength(2));

  expect(getCalls(READ_ROUTE)).toHaveLength(1);
});

test('asks for a reason before a rejection', async () => {
  const {getCalls} = await renderDetail();
  await pressButton('Reject');

  await pressButton('Reject request');

  expect(
    await screen.findByText('Say why you’re rejecting it'),
  ).toBeOnTheScreen();
  expect(getCalls(ACTION_ROUTE)).toEqual([]);
});

test('refreshes after a 409 and says what happened', async () => {
  const {routes} = await renderDetail();
  await pressButton('Approve');
  routes[DETAIL_ROUTE] = buildRequest({state: 'withdrawn', allowedActions: []});

  await pressButton('Approve request');

  expect(
    await screen.findByText(/Chen Jie had already withdrawn this request/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Approve'})).not.toBeOnTheScreen();
});

test('sends the step that was current when the sheet opened', async () => {
  const steps = buildSteps([SIGNED_IN_PERSON, SIGNED_IN_PERSON]);
  const {routes, getCalls, store} = await renderDetail({steps});
  await pressButton('Approve');
  routes[DETAIL_ROUTE] = buildRequest({
    steps: [{...steps[0], status: 'approved'}, steps[1]],
    currentStep: 2,
  });
  await act(async () => store.dispatch(revalidateQueries()));
  await screen.findByText('Approved');

  await pressButton('Approve request');

  await screen.findByText(/your action wasn’t recorded/);
  expect(getCalls(ACTION_ROUTE)[0].body.step).toBe(1);
});

test.each(['Approve', 'Reject', 'Withdraw'])(
  'disables %s offline with an explanation',
  async name => {
    const {store} = await renderDetail({allowedActions: [name.toLowerCase()]});

    await act(async () => store.dispatch(connectionChanged(false)));

    expect(screen.getByRole('button', {name})).toBeDisabled();
    expect(
      screen.getByText(/Reconnect to act on this request/),
    ).toBeOnTheScreen();
  },
);

test('disables Remind until the next reminder is allowed', async () => {
  await renderDetail({
    allowedActions: ['remind'],
    nextReminderAt: '2099-01-05T02:20:00Z',
  });

  expect(screen.getByRole('button', {name: 'Remind'})).toBeDisabled();
  expect(screen.getByText('You can remind again at 10:20.')).toBeOnTheScreen();
});

test('marks a self-approval in the timeline', async () => {
  const [step] = buildSteps([buildPerson('Chen Jie')]);

  await renderDetail({steps: [{...step, isSelfApproval: true}]});

  expect(screen.getByText(/Self-approval/)).toBeOnTheScreen();
});
