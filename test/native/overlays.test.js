// Jest renders the iOS variant of each component.
import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/app';
import { pressButton, pressRadio } from '../support/interactions';

function listPresentations() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.stackPresentation,
  ).map(({ props }) => props.stackPresentation);
}

/** Leaves Quick Capture open under the toast of a saved mood. */
async function openSheetUnderToast() {
  await renderApp();
  await pressButton('Quick Capture');
  await pressRadio('Mood');
  await pressButton('Good');
  await pressButton('Quick Capture');
}

test('a sheet is presented as a transparent modal', async () => {
  await openSheetUnderToast();

  expect(listPresentations()).toEqual(['push', 'transparentModal']);
});

test('a screen opened above a sheet is pushed, and the sheet closes', async () => {
  await openSheetUnderToast();

  await pressButton('Add details');

  expect(listPresentations()).toEqual(['push', 'push']);
});
