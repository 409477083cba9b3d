import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import {fakeAdapters} from './adapters';
import DevicePanel from './adapters/DevicePanel';

const MAX_PHONE_WIDTH = 700;

const rootElement = document.getElementById('root');

// The app runs in a frame so that its window, and its sheets, are phone-sized.
const renderPhoneFrame = () => {
  rootElement.innerHTML =
    '<div class="desktop"><iframe class="phone" title="Tongban"></iframe><div id="device-panel"></div></div>';
  rootElement.querySelector('iframe').src = `${location.pathname}?framed`;
};

// A browser scrolls a clipped view to reveal a focused child; a phone does not.
const undoClippedViewScroll = ({target}) => {
  if (
    target.tagName === 'DIV' &&
    window.getComputedStyle(target).overflow === 'hidden'
  ) {
    target.scrollTo(0, 0);
  }
};

// NetInfo listens only to this event, which Chromium's headless shell omits.
const emitConnectionChange = () =>
  navigator.connection?.dispatchEvent(new Event('change'));

const renderApp = () => {
  window.addEventListener('online', emitConnectionChange);
  window.addEventListener('offline', emitConnectionChange);
  document.addEventListener('scroll', undoClippedViewScroll, {capture: true});
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: rootElement,
    initialProps: {adapters: fakeAdapters, defaultServerUrl: __API_URL__},
  });
  const panelElement = window.parent.document.getElementById('device-panel');
  if (panelElement) {
    createRoot(panelElement).render(<DevicePanel />);
  }
};

if (window === window.parent && window.innerWidth > MAX_PHONE_WIDTH) {
  renderPhoneFrame();
} else {
  renderApp();
}
