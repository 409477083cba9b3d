import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildProject} from '@testing/builders/projects';
import {buildPage, startFakeServer} from '@testing/fakeServer';
import {renderWithProviders} from '@testing/renderWithProviders';
import ProjectPickerSheet from './ProjectPickerSheet';

test.each([
  ['Office fit-out', buildProject()],
  ['No project', null],
])('reports the choice of "%s"', async (label, expectedValue) => {
  startFakeServer({'GET /projects': buildPage([buildProject()])});
  const onChange = jest.fn();
  renderWithProviders(
    <ProjectPickerSheet
      title="Project"
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );

  fireEvent.press(await screen.findByText(label));

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(expectedValue));
});
