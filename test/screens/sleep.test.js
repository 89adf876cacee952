import { screen } from '@testing-library/react-native';
import { renderApp, resumeAppAt } from '../support/app';
import { buildSleepLog } from '../support/builders';
import { countChartMarks } from '../support/charts';
import { setNow, toTimestamp } from '../support/clock';
import {
  openTrackArea,
  pickTime,
  pressButton,
  pressRadio,
} from '../support/interactions';

async function openSleepScreen(...loggedDates) {
  const sleepLogs = loggedDates.map(date => buildSleepLog({ date }));
  const runtime = await renderApp({ sleepLogs });
  await openTrackArea('Sleep');
  return runtime;
}

async function pickWakeDate(dateLabel) {
  await pressButton(/^Day you woke up,/);
  await pressRadio(dateLabel);
}

test('an overnight entry is saved under its wake date', async () => {
  const { stores } = await openSleepScreen();
  await pickTime(/^Bed time,/, '23:40');
  await pickTime(/^Wake time,/, '06:30');
  await pressRadio('Quality 5 of 5');

  await pressButton('Save');

  expect(stores.sleepLogs.getAll()).toMatchObject([
    {
      date: '2027-03-02',
      bedAt: toTimestamp('2027-03-01T23:40'),
      wakeAt: toTimestamp('2027-03-02T06:30'),
      quality: 5,
    },
  ]);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('the form is prefilled from the latest log', async () => {
  await openSleepScreen('2027-02-20');

  expect(screen.getByLabelText('Bed time, 12:00 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wake time, 7:30 AM')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Quality 4 of 5' })).toBeChecked();
});

test('logging an earlier night keeps the log of last night', async () => {
  const { stores } = await openSleepScreen('2027-03-02');
  await pickWakeDate('Monday, March 1');

  await pressButton('Save');

  expect(stores.sleepLogs.getAll()).toMatchObject([
    { date: '2027-03-02' },
    { date: '2027-03-01' },
  ]);
});

test('the form stays on an earlier night once it is saved', async () => {
  await openSleepScreen();
  await pickWakeDate('Monday, March 1');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Monday' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('choosing a logged night says that saving replaces it', async () => {
  await openSleepScreen('2027-03-01');

  await pickWakeDate('Monday, March 1');

  expect(
    screen.getByText(
      'You already logged 7 h 30 min for that night. Saving replaces it.',
    ),
  ).toBeOnTheScreen();
});

test('equal times are refused', async () => {
  const { stores } = await openSleepScreen();
  await pickTime(/^Bed time,/, '07:00');

  await pressButton('Save');

  expect(
    screen.getByText('Wake time needs to be after bed time.'),
  ).toBeOnTheScreen();
  expect(stores.sleepLogs.getAll()).toEqual([]);
});

test.each([
  { time: '00:20', loggedDates: [], expected: 'Mar 1' },
  { time: '03:59', loggedDates: [], expected: 'Mar 1' },
  { time: '04:00', loggedDates: [], expected: 'Mar 2' },
  { time: '03:59', loggedDates: ['2027-03-01'], expected: 'Mar 2' },
])(
  'at $time on 2 March with logs on $loggedDates, the form opens on $expected',
  async ({ time, loggedDates, expected }) => {
    setNow(`2027-03-02T${time}`);

    await openSleepScreen(...loggedDates);

    expect(
      screen.getByLabelText(`Day you woke up, ${expected}`),
    ).toBeOnTheScreen();
  },
);

test('the times chosen for an unlogged night survive midnight', async () => {
  setNow('2027-03-02T23:59');
  await openSleepScreen();
  await pickTime(/^Bed time,/, '22:15');

  await resumeAppAt('2027-03-03T00:00');

  expect(screen.getByLabelText('Bed time, 10:15 PM')).toBeOnTheScreen();
});

test('the form leaves a saved earlier night the next morning', async () => {
  await openSleepScreen();
  await pickWakeDate('Monday, March 1');
  await pressButton('Save');

  await resumeAppAt('2027-03-03T08:00');

  expect(screen.getByLabelText('Day you woke up, Mar 3')).toBeOnTheScreen();
});

test('a future wake time is pointed out', async () => {
  setNow('2027-03-02T06:30');

  await openSleepScreen();

  expect(screen.getByText(/^That wake time is still ahead/)).toBeOnTheScreen();
});

test('01:30 to 09:00 is 6 h 30 min when the clocks go forward', async () => {
  setTimeZone('America/New_York');
  setNow('2027-03-14T10:00');
  await openSleepScreen();
  await pickTime(/^Bed time,/, '01:30');
  await pickTime(/^Wake time,/, '09:00');

  await pressButton('Save');

  expect(screen.getByText('Last night · 6 h 30 min')).toBeOnTheScreen();
});

test('a failed write keeps the chosen times', async () => {
  const { services } = await openSleepScreen();
  await pickTime(/^Bed time,/, '22:15');
  services.storage.failWrites();

  await pressButton('Save');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Bed time, 10:15 PM')).toBeOnTheScreen();
});

test('the form moves to the new night after a date change', async () => {
  await openSleepScreen('2027-03-02');

  await resumeAppAt('2027-03-03T08:00');

  expect(screen.getByLabelText('Day you woke up, Mar 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('the form shows an edit of last night made from the history', async () => {
  await openSleepScreen('2027-03-02');
  await pressButton(/^Last night · /);
  await pickTime(/^Wake time,/, '08:00');

  await pressButton('Save');

  expect(screen.getByText('Last night · 8 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wake time, 8:00 AM')).toBeOnTheScreen();
});

test('changing the date in the editor moves the log', async () => {
  const { stores } = await openSleepScreen('2027-03-02');
  await pressButton(/^Last night · /);
  await pickWakeDate('Monday, March 1');

  await pressButton('Save');

  expect(stores.sleepLogs.getAll()).toMatchObject([
    { date: '2027-03-01', wakeAt: toTimestamp('2027-03-01T07:30') },
  ]);
});

test('Undo restores a deleted night', async () => {
  const { stores } = await openSleepScreen('2027-03-01');
  await pressButton(/^Monday · /);
  await pressButton('Delete night');
  expect(stores.sleepLogs.getAll()).toEqual([]);

  await pressButton('Undo');

  expect(screen.getByText('Monday · 7 h 30 min')).toBeOnTheScreen();
});

test.each([
  { period: '7 nights', barCount: 1 },
  { period: '30 nights', barCount: 2 },
])('$period draws $barCount bars', async ({ period, barCount }) => {
  await openSleepScreen('2027-02-10', '2027-03-01');

  await pressRadio(period);

  expect(countChartMarks('Sleep')).toBe(barCount);
});
