import { screen } from '@testing-library/react-native';
import { createRuntime } from '../../src/createRuntime';
import { createFakeServices } from '../fakes/createFakeServices';
import { renderRuntime } from '../support/app';
import { enterText, pressButton, pressCheckbox } from '../support/interactions';

function toggleDay(monthDay) {
  return pressCheckbox(new RegExp(`${monthDay}\\b`));
}

/** On a fresh install, checks five of the last seven days of a new daily habit. */
async function enterWeekWithTwoMisses() {
  await renderRuntime(createRuntime(createFakeServices()));
  await pressButton('Continue');
  await pressButton('Not now');
  await pressButton(/^Start a habit/);
  await enterText('Name', 'Walk outside');
  await pressButton('Save');
  await pressButton('See all habits');
  for (const monthDay of [
    'February 24',
    'February 25',
    'February 27',
    'March 1',
    'March 2',
  ]) {
    await toggleDay(monthDay);
  }
}

test('check 6: two misses in a week keep the streak', async () => {
  await enterWeekWithTwoMisses();

  expect(screen.getByText('5-day kind streak')).toBeOnTheScreen();
});

test('check 6: a third miss shows "Fresh start" in the muted text colour', async () => {
  await enterWeekWithTwoMisses();

  await toggleDay('February 27');

  expect(screen.getByText('Fresh start')).toHaveProp(
    'className',
    expect.stringContaining('text-foreground-muted'),
  );
});
