import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import App from '../../App';
import { setNow } from './clock';
import { createTestRuntime, restartRuntime } from './runtime';

setUpTests();

const appStateListeners = new Set();

beforeEach(() => {
  appStateListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs the timers and promises of the next `durationMs`. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderRuntime(runtime) {
  render(<App runtime={runtime} />);
  await advanceTime(0);
  return runtime;
}

/** Renders the app on Today and returns its runtime. Takes the options of `createSeededServices`. */
export function renderApp(options) {
  return renderRuntime(createTestRuntime(options));
}

/** Kills the app and launches it again, at the local `launchTime` if given. */
export function restartApp(runtime, launchTime) {
  screen.unmount();
  if (launchTime) {
    setNow(launchTime);
  }
  AppState.currentState = 'active';
  return renderRuntime(restartRuntime(runtime));
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  act(() => [...appStateListeners].forEach(listener => listener(appState)));
  await advanceTime(0);
}

/** Sends the app to the background and resumes it at the local `resumeTime`. */
export async function resumeAppAt(resumeTime) {
  await setAppState('background');
  setNow(resumeTime);
  await setAppState('active');
}
