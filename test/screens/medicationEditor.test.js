import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/app';
import { toTimestamp } from '../support/clock';
import {
  enterText,
  openTrackArea,
  pickTime,
  pressButton,
  pressRadio,
  pressSwitch,
} from '../support/interactions';
import { buildMedicationData } from '../support/medications';

const QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };

async function openEditor({ medication, logs, settings } = {}) {
  const runtime = await renderApp({
    ...buildMedicationData(medication, logs),
    settings,
  });
  await openTrackArea('Meds');
  await pressButton(/^Methylphenidate,.* 10 mg$/);
  return runtime;
}

test('a name is required', async () => {
  await openEditor();

  await enterText('Name', ' ');
  await pressButton('Save');

  expect(screen.getByText('Give it a name to save it.')).toBeOnTheScreen();
});

test('two doses at one time are refused', async () => {
  await openEditor();
  await pressButton('Add a time');

  await pickTime(/^Dose 2 time/, '08:00');
  await pressButton('Save');

  expect(screen.getByText('Give each dose its own time.')).toBeOnTheScreen();
});

test('a removed time is not saved', async () => {
  const { stores } = await openEditor({
    medication: { times: ['08:00', '13:00'] },
  });

  await pressButton('Remove dose 1');
  await pressButton('Save');

  expect(stores.medications.getAll()).toMatchObject([{ times: ['13:00'] }]);
});

test('a failed write keeps the input', async () => {
  const { services } = await openEditor();
  await enterText('Dosage', '20 mg');
  services.storage.failWrites();

  await pressButton('Save');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Dosage')).toHaveDisplayValue('20 mg');
});

test('the editor says that the new time of a taken dose starts tomorrow', async () => {
  await openEditor({ logs: [{}] });

  await pickTime(/^Dose 1 time/, '07:30');

  expect(
    screen.getByText('A dose is already logged, so 7:30 AM starts tomorrow.'),
  ).toBeOnTheScreen();
});

test('Today offers no dose after the time of the taken one changes', async () => {
  await renderApp(buildMedicationData({}, [{}]));
  await pressButton("This week's doses");
  await pressButton(/^Methylphenidate,.* 10 mg$/);

  await pickTime(/^Dose 1 time/, '11:00');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByText(/^Taken at 8:05 AM/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^Log Methylphenidate/ }),
  ).toBeNull();
});

test('"As needed" saves no times', async () => {
  const { stores } = await openEditor();

  await pressRadio('As needed');
  await pressButton('Save');

  expect(stores.medications.getAll()).toMatchObject([{ times: [] }]);
});

test('switching to "As needed" and back keeps the times', async () => {
  await openEditor({ medication: { times: ['09:15'] } });

  await pressRadio('As needed');
  await pressRadio('At set times');

  expect(
    screen.getByRole('button', { name: 'Dose 1 time, 9:15 AM' }),
  ).toBeOnTheScreen();
});

test('a time in quiet hours says when its reminder arrives', async () => {
  await openEditor({ medication: { times: ['22:30'] }, settings: QUIET_HOURS });

  expect(
    screen.getByText('Arrives at 7:00 AM, after quiet hours'),
  ).toBeOnTheScreen();
});

test('"Ignore quiet hours" reminds at the time of the dose', async () => {
  const { services } = await openEditor({
    medication: { times: ['22:30'] },
    settings: QUIET_HOURS,
  });

  await pressSwitch(/^Ignore quiet hours/);
  await pressButton('Save');

  expect(services.notifier.getPendingNotifications()).toContainEqual(
    expect.objectContaining({ fireAt: toTimestamp('2027-03-02T22:30') }),
  );
});

test('a tracked supply shows its run-out date', async () => {
  await openEditor();

  await pressSwitch('Track supply');
  await enterText('Left now', '20');
  await pressButton('Save');

  expect(
    screen.getByText('20 left · Runs out around Mar 21'),
  ).toBeOnTheScreen();
});

test('a count past the limit is refused', async () => {
  await openEditor();

  await pressSwitch('Track supply');
  await enterText('Left now', '10000');
  await pressButton('Save');

  expect(screen.getByText(/^Enter a number from 0 to 9,999/)).toBeOnTheScreen();
});

test('the delete sheet can pause instead', async () => {
  await openEditor();

  await pressButton('Delete medication');
  await pressButton('Pause instead');

  expect(
    screen.getByRole('button', { name: 'Resume Methylphenidate' }),
  ).toBeOnTheScreen();
});

test('the history shows the logs of a deleted medication as "removed med"', async () => {
  await openEditor({ logs: [{}] });

  await pressButton('Delete medication');
  await pressButton('Delete');
  await pressButton('Dose history');

  expect(
    screen.getByRole('button', {
      name: 'removed med, Taken at 8:05 AM · 10 mg',
    }),
  ).toBeOnTheScreen();
});

test('the history keeps the dosage of the day after a change', async () => {
  await openEditor({ logs: [{}] });

  await enterText('Dosage', '20 mg');
  await pressButton('Save');
  await pressButton('Dose history');

  expect(screen.getByText('Taken at 8:05 AM · 10 mg')).toBeOnTheScreen();
});
