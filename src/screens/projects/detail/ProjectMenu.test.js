import {fireEvent, screen} from '@testing-library/react-native';
import {buildProject} from '@testing/builders/projects';
import {renderWithProviders} from '@testing/renderWithProviders';
import ProjectMenu from './ProjectMenu';

const LABELS = [
  'Edit project',
  'Duplicate project',
  'Export tasks to Excel',
  'Archive',
  'Unarchive',
  'Delete',
];

test.each([
  [['createTask'], ['Export tasks to Excel']],
  [
    ['edit', 'archive'],
    ['Edit project', 'Export tasks to Excel', 'Archive'],
  ],
  [
    ['duplicate', 'unarchive', 'delete'],
    ['Duplicate project', 'Export tasks to Excel', 'Unarchive', 'Delete'],
  ],
])('with allowedActions=%j offers %j', (allowedActions, expectedLabels) => {
  renderWithProviders(<ProjectMenu project={buildProject({allowedActions})} />);

  fireEvent.press(screen.getByRole('button', {name: 'More actions'}));

  expect(LABELS.filter(label => screen.queryByText(label))).toEqual(
    expectedLabels,
  );
});
