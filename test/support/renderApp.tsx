import './nativeMocks';
import Slider from '@react-native-community/slider';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { App } from '../../App';
import { flushPromises } from './flushPromises';
import { launchTestApp } from './testApp';

// No JavaScript timer fires in these tests unless a test advances the timers itself.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });

/** Runs `action`, and then every promise and render that it causes. */
export async function runAction(action) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

export async function mountApp(app) {
  render(<App services={app.services} />);
  await runAction(() => {});
  return { ...app, advanceSeconds: (durationS) => runAction(() => app.advanceSeconds(durationS)) };
}

/** Renders the whole app on stand-ins. `prepareApp` runs after launch and before the first render. */
export async function renderApp({ prepareApp = async (_app) => {}, ...launchOptions } = {}) {
  const app = await launchTestApp(launchOptions);
  await prepareApp(app);
  return mountApp(app);
}

export async function fireAppEvent(element, eventName, ...data) {
  fireEvent(element, eventName, ...data);
  await runAction(() => {});
}

export const pressButton = (name) => fireAppEvent(screen.getByRole('button', { name }), 'press');

export const openTab = (name) =>
  fireAppEvent(screen.getByRole(/^(button|tab)$/, { name }), 'press');

export const toggleSwitch = (name) => fireAppEvent(screen.getByRole('switch', { name }), 'press');

export const selectOption = (name) => fireAppEvent(screen.getByRole('radio', { name }), 'press');

export const typeText = (label, text) =>
  fireAppEvent(screen.getByLabelText(label), 'changeText', text);

export const getSlider = (name) => screen.getByRole('adjustable', { name });

export const moveSlider = (name, value) =>
  fireAppEvent(within(getSlider(name)).UNSAFE_getByType(Slider), 'valueChange', value);

export async function holdStop(durationMs = 1000) {
  const button = screen.getByRole('button', { name: 'Hold to stop' });
  await fireAppEvent(button, 'pressIn');
  await runAction(() => jest.advanceTimersByTime(durationMs));
  await fireAppEvent(button, 'pressOut');
}

export const runAccessibilityAction = (name, actionName) =>
  fireAppEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

export async function openSongList() {
  await pressButton('Choose music');
  await selectOption('Songs');
}

export async function startWorkoutWithSong(title) {
  await openSongList();
  await pressButton(new RegExp(`^${title}`));
  await pressButton('Start Workout');
}
