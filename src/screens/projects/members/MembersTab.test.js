import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildProject} from '@testing/builders/projects';
import {buildErrorResponse, startFakeServer} from '@testing/fakeServer';
import {pressTexts} from '@testing/interactions';
import {renderWithProviders} from '@testing/renderWithProviders';
import MembersTab from './MembersTab';

const renderTab = overrides =>
  renderWithProviders(<MembersTab project={buildProject(overrides)} />);

test('offers no member changes without the manageMembers action', async () => {
  renderTab({allowedActions: ['createTask']});

  await pressTexts('Chen Jie');

  expect(screen.getByText('Show tasks')).toBeOnTheScreen();
  expect(
    screen.queryByText(/Add members|Make manager|Remove/),
  ).not.toBeOnTheScreen();
});

test('filters the members of a large project by name', async () => {
  renderTab({memberCount: 12});

  fireEvent.changeText(await screen.findByLabelText('Search people'), 'tao');

  await waitFor(() =>
    expect(screen.queryByText('Chen Jie')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('He Tao')).toBeOnTheScreen();
});

test('does not offer to remove the manager', async () => {
  renderTab();

  await pressTexts('Lin Mei');

  expect(screen.getByText('Show tasks')).toBeOnTheScreen();
  expect(screen.queryByText('Remove from project')).not.toBeOnTheScreen();
});

test.each([
  ['He Tao', 'user-3', 'Remove', {}],
  ['Chen Jie', 'user-2', 'Reassign and remove', {reassignToId: 'user-1'}],
])(
  'removes %s, reassigning any open tasks to the manager',
  async (name, userId, buttonLabel, expectedParams) => {
    const calls = startFakeServer({
      [`DELETE /projects/project-1/members/${userId}`]: buildProject(),
    });
    renderTab();

    await pressTexts(name, 'Remove from project', buttonLabel);

    await screen.findByText(`${name} was removed`);
    expect(calls[0].params).toEqual(expectedParams);
  },
);

test('shows why a change of manager was rejected', async () => {
  startFakeServer({
    'PATCH /projects/project-1': buildErrorResponse(409, 'project_archived'),
  });
  renderTab();

  await pressTexts('Chen Jie', 'Make manager', 'Change manager');

  expect(await screen.findByText(/This project is archived/)).toBeOnTheScreen();
});
