import {act, fireEvent, screen} from '@testing-library/react-native';

/** Waits until the button `name` is enabled, presses it and flushes the updates. */
export const pressButton = async name => {
  const button = await screen.findByRole('button', {name, disabled: false});
  await act(async () => fireEvent.press(button));
};

/** Waits for each of `texts` in turn and presses it. */
export const pressTexts = async (...texts) => {
  for (const text of texts) {
    fireEvent.press(await screen.findByText(text));
  }
};

export const typeText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
