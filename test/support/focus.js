import { renderApp } from './app';
import { openTab, pressButton } from './interactions';

/** Renders the app on the Focus tab. Takes the options of `renderApp`. */
export async function renderFocusTab(options) {
  const runtime = await renderApp(options);
  await openTab('Focus');
  return runtime;
}

/** Renders the app and starts a session of the default length. */
export async function renderRunningTimer(options) {
  const runtime = await renderFocusTab(options);
  await pressButton('Start');
  return runtime;
}
