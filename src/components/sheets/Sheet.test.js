import {act, screen} from '@testing-library/react-native';
import {Modal, Text} from 'react-native';
import {KeyboardEvents} from 'react-native-keyboard-controller';
import {renderScreen} from '@testing/renderWithProviders';
import {THEMES} from '@theme';
import Sheet from './Sheet';

jest.useFakeTimers();

const OtherScreen = () => null;

/** Returns the `navigation` of the screen that holds the sheet. */
const renderSheet = () => {
  const SheetScreen = jest.fn(() => (
    <Sheet onClose={jest.fn()}>
      <Text>Content</Text>
    </Sheet>
  ));
  renderScreen(props => <SheetScreen {...props} />, {
    screens: [{name: 'Other', component: OtherScreen}],
  });
  return SheetScreen.mock.lastCall[0].navigation;
};

const emitKeyboardEvent = (eventName, event) =>
  act(() => {
    const [, listener] = KeyboardEvents.addListener.mock.calls.findLast(
      ([name]) => name === eventName,
    );
    listener(event);
  });

const getContentView = () =>
  screen.UNSAFE_root.find(({props}) => props.onAccessibilityEscape);

test('the content is padded by the height of the keyboard', () => {
  renderSheet();

  emitKeyboardEvent('keyboardWillShow', {height: 300});

  expect(getContentView().props.style).toContainEqual(
    expect.objectContaining({paddingBottom: 300 + THEMES.light.spacing.md}),
  );
});

test('a sheet is hidden while another screen is open', () => {
  const navigation = renderSheet();

  act(() => navigation.navigate('Other'));

  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
});

test('a sheet returns with its screen', () => {
  const navigation = renderSheet();
  act(() => navigation.navigate('Other'));

  act(() => navigation.popToTop());

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
