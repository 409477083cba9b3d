import {fireEvent, screen} from '@testing-library/react-native';
import {renderWithProviders} from '@testing/renderWithProviders';
import SetupGuide from './SetupGuide';

const SETUP = {
  hasStaff: true,
  hasAttendanceRule: false,
  hasTemplate: false,
  hasProject: false,
};

beforeEach(() => {
  renderWithProviders(<SetupGuide setup={SETUP} />);
});

test('counts a completed step and no longer offers it', () => {
  expect(screen.getByText('1 of 4 steps done')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /Invite your staff/}),
  ).not.toBeOnTheScreen();
});

test('can be hidden', () => {
  fireEvent.press(screen.getByLabelText('Hide the set-up guide'));

  expect(screen.queryByText('Set up your company')).not.toBeOnTheScreen();
});

test('returns after Undo', () => {
  fireEvent.press(screen.getByLabelText('Hide the set-up guide'));

  fireEvent.press(screen.getByText('Undo'));

  expect(screen.getByText('Set up your company')).toBeOnTheScreen();
});
