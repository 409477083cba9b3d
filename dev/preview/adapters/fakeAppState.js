const BACKGROUND_DURATION_MS = 50;

// react-native-web derives AppState from the document's visibility.
const emitVisibilityChange = () =>
  document.dispatchEvent(new Event('visibilitychange'));

/** Sends the app to the background and back, as a visit to system settings does. */
export const simulateAppSwitch = async () => {
  Object.defineProperty(document, 'visibilityState', {
    value: 'hidden',
    configurable: true,
  });
  emitVisibilityChange();
  await new Promise(resolve => setTimeout(resolve, BACKGROUND_DURATION_MS));
  delete document.visibilityState;
  emitVisibilityChange();
};
