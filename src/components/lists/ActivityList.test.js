import {screen} from '@testing-library/react-native';
import {buildPage, startFakeServer} from '@testing/fakeServer';
import {renderWithProviders} from '@testing/renderWithProviders';
import openApiDocument from '../../../server/openapi.json';
import ActivityList from './ActivityList';

const buildActivity = (overrides, index) => ({
  id: `activity-${index}`,
  kind: 'taskUpdated',
  actorId: 'user-2',
  actorName: 'Chen Jie',
  taskId: 'task-1',
  taskTitle: 'Order chairs',
  field: null,
  oldValue: null,
  oldRecordId: null,
  newValue: null,
  newRecordId: null,
  at: '2024-03-09T02:00:00Z',
  ...overrides,
});

const renderHistory = async (...activities) => {
  startFakeServer({
    'GET /projects/project-1/activity': buildPage(
      activities.map(buildActivity),
    ),
  });
  renderWithProviders(<ActivityList projectId="project-1" />);
  await screen.findAllByText('Order chairs');
};

test.each([
  [{field: 'status', oldValue: 'todo', newValue: 'done'}, 'To do', 'Done'],
  [{field: 'priority', oldValue: 'low', newValue: 'high'}, 'Low', 'High'],
  [{field: 'dueDate', newValue: '2024-03-12'}, 'None', '12 Mar 2024'],
  [{field: 'title', oldValue: 'todo', newValue: 'done'}, 'todo', 'done'],
  [{field: 'projectId', oldRecordId: 'project-2'}, 'Another project', 'None'],
])('shows %j as a change from %s to %s', async (change, oldText, newText) => {
  await renderHistory(change);

  expect(screen.getByText(oldText)).toBeOnTheScreen();
  expect(screen.getByText(newText)).toBeOnTheScreen();
});

test.each(
  openApiDocument.components.schemas.ActivityKind.enum.filter(
    kind => !kind.endsWith('Updated'),
  ),
)('has a sentence for kind=%s', async kind => {
  await renderHistory({kind});

  expect(screen.queryByText(/made a change/)).not.toBeOnTheScreen();
});

test('groups entries by their date in the company timezone', async () => {
  await renderHistory(
    {at: '2024-03-09T16:30:00Z'},
    {at: '2024-03-09T15:30:00Z'},
    {at: '2024-03-09T02:00:00Z'},
  );

  expect(screen.getByText('10 Mar 2024')).toBeOnTheScreen();
  expect(screen.getByText('9 Mar 2024')).toBeOnTheScreen();
});
