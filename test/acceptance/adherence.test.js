import { fireEvent, screen } from '@testing-library/react-native';
import { createRuntime } from '../../src/createRuntime';
import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTime, renderRuntime } from '../support/app';
import { enterText, openTrackArea, pressButton } from '../support/interactions';

test('check 8: 10 taken and 4 skipped of 14 slots shows 71%', async () => {
  await renderRuntime(createRuntime(createFakeServices()));
  await pressButton('Continue');
  await pressButton('Not now');
  await openTrackArea('Meds');
  await pressButton('Add a medication');
  await enterText('Name', 'Methylphenidate');
  await pressButton('Add a time');
  await pressButton('Save');

  const cells = screen.getAllByRole('button', { name: /Not logged$/ });
  cells.slice(0, 10).forEach(cell => fireEvent.press(cell));
  cells.slice(10).forEach(cell => fireEvent(cell, 'longPress'));
  await advanceTime(0);

  expect(screen.getAllByRole('button', { name: /Skipped$/ })).toHaveLength(4);
  expect(screen.getByText('10 of 14 doses logged as taken')).toBeOnTheScreen();
  expect(screen.getByText('71%')).toBeOnTheScreen();
});
