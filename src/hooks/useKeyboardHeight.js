import {useEffect, useState} from 'react';
import {
  KeyboardController,
  KeyboardEvents,
} from 'react-native-keyboard-controller';

// The library's useKeyboardState reports a hidden keyboard only after its
// animation. When a modal opens or closes, Android sends only a "Did" event.
const EVENT_NAMES = [
  'keyboardWillShow',
  'keyboardDidShow',
  'keyboardWillHide',
  'keyboardDidHide',
];

/** Returns the height that the keyboard has or is animating to. */
export const useKeyboardHeight = () => {
  const [height, setHeight] = useState(() => KeyboardController.state().height);
  useEffect(() => {
    const subscriptions = EVENT_NAMES.map(eventName =>
      KeyboardEvents.addListener(eventName, event => setHeight(event.height)),
    );
    // An event can arrive between the first render and this effect.
    setHeight(KeyboardController.state().height);
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
};
