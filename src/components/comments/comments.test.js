import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import BackgroundServices from '@providers/BackgroundServices';
import {connectionChanged} from '@redux/slices/connectivitySlice';
import {buildUser} from '@testing/builders/users';
import {
  buildErrorResponse,
  buildPage,
  startFakeServer,
} from '@testing/fakeServer';
import {renderWithProviders} from '@testing/renderWithProviders';
import CommentComposer from './CommentComposer';
import CommentList from './CommentList';

const COLLEAGUE = {id: 'user-2', name: 'Zhou Wen', active: true};

const buildComment = text => ({
  id: text,
  text,
  author: COLLEAGUE,
  mentions: [],
  at: '2027-03-10T01:14:00Z',
  allowedActions: [],
});

const renderComments = async (parentType, routes) => {
  const calls = startFakeServer({
    'GET /me': buildUser(),
    [`GET /${parentType}s/1/comments`]: buildPage([buildComment('Latest')]),
    [`GET /${parentType}s/1/mentionable-users`]: buildPage([COLLEAGUE]),
    ...routes,
  });
  const {store} = renderWithProviders(
    <>
      <BackgroundServices />
      <CommentList parentType={parentType} parentId="1" />
      <CommentComposer parentType={parentType} parentId="1" />
    </>,
  );
  await screen.findByText('Latest');
  const getPostedBodies = () =>
    calls.filter(({route}) => route.startsWith('POST')).map(({body}) => body);
  return {store, getPostedBodies};
};

const getInput = () => screen.getByLabelText('Write a comment');

const typeComment = text =>
  act(async () => fireEvent.changeText(getInput(), text));

const pressSend = () =>
  act(async () => fireEvent.press(screen.getByLabelText('Send comment')));

test('loads earlier comments above the latest ones', async () => {
  await renderComments('task', {
    'GET /tasks/1/comments': ({params}) =>
      params.offset === '0'
        ? buildPage([buildComment('Latest')], 1)
        : buildPage([buildComment('Earliest')]),
  });

  fireEvent.press(screen.getByText('Show earlier comments'));

  await screen.findByText('Earliest');
  expect(screen.getAllByText(/Earliest|Latest/)[0]).toHaveTextContent(
    'Earliest',
  );
});

test('keeps a comment over 2,000 characters and states the limit', async () => {
  await renderComments('task');
  await typeComment('字'.repeat(2001));

  await pressSend();

  expect(screen.getByText('Use 2000 characters or fewer')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('字'.repeat(2001));
});

test('restores unsent text after a restart', async () => {
  await renderComments('task');
  await typeComment('Half a thought');
  screen.unmount();

  await renderComments('task');

  expect(getInput()).toHaveDisplayValue('Half a thought');
});

test('a task comment with a rejected mention can be sent without it', async () => {
  const {getPostedBodies} = await renderComments('task', {
    'POST /tasks/1/comments': ({body}) =>
      body.mentionedUserIds.length > 0
        ? buildErrorResponse(422, 'invalid_mention')
        : body,
  });
  await typeComment('@');
  fireEvent.press(await screen.findByRole('button', {name: /Zhou Wen/}));
  await screen.findByDisplayValue('@Zhou Wen ');
  await pressSend();

  fireEvent.press(await screen.findByText('Send without mentions'));

  await waitFor(() =>
    expect(getPostedBodies()).toMatchObject([
      {text: '@Zhou Wen', mentionedUserIds: [COLLEAGUE.id]},
      {text: '@Zhou Wen', mentionedUserIds: []},
    ]),
  );
});

test('a request comment cannot be sent offline', async () => {
  const {store} = await renderComments('request');
  await typeComment('Which client?');

  await act(async () => store.dispatch(connectionChanged(false)));

  expect(screen.getByLabelText('Send comment')).toBeDisabled();
  expect(screen.getByText(/Reconnect to send a comment/)).toBeOnTheScreen();
});

test('a failed request comment is sent again with the same id', async () => {
  const {getPostedBodies} = await renderComments('request', {
    'POST /requests/1/comments': buildErrorResponse(500, 'internal_error'),
  });
  await typeComment('Which client?');
  await pressSend();
  await screen.findByText(/The server ran into a problem/);

  await pressSend();

  await screen.findByText(/The server ran into a problem/);
  const [firstBody, secondBody] = getPostedBodies();
  expect(secondBody).toEqual({...firstBody, text: 'Which client?'});
});
