import {fireEvent, screen} from '@testing-library/react-native';
import AppText from '@components/primitives/AppText';
import {renderWithProviders} from '@testing/renderWithProviders';
import ErrorBoundary from './ErrorBoundary';

afterEach(() => jest.restoreAllMocks());

test('Reload renders the content again after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let project = null;
  const ProjectName = () => <AppText>{project.name}</AppText>;
  renderWithProviders(
    <ErrorBoundary onReset={() => (project = {name: 'Annual audit'})}>
      <ProjectName />
    </ErrorBoundary>,
  );

  fireEvent.press(screen.getByRole('button', {name: 'Reload'}));

  expect(screen.getByText('Annual audit')).toBeOnTheScreen();
});
