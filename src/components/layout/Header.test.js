import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {useSearch} from '@hooks/useSearch';
import {pressButton} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import Header from './Header';

jest.useFakeTimers();

const SearchableScreen = () => <Header title="Tasks" search={useSearch()} />;

test("Android's Back closes the search and stays on the screen", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderScreen(SearchableScreen);
  jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton('Search');
  const [, handleBackPress] = addListener.mock.lastCall;

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(screen.getByRole('heading', {name: 'Tasks'})).toBeOnTheScreen();
});
