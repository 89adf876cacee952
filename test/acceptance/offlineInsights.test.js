import { screen } from '@testing-library/react-native';
import { renderApp, resumeAppAt } from '../support/app';
import { countChartMarks } from '../support/charts';
import {
  openTab,
  openTrackArea,
  pickTime,
  pressButton,
} from '../support/interactions';

const DAYS = [
  { date: '2027-03-02', mood: 'Good', bedTime: '23:00' },
  { date: '2027-03-03', mood: 'Great', bedTime: '22:30' },
  { date: '2027-03-04', mood: 'Okay', bedTime: '00:00' },
  { date: '2027-03-05', mood: 'Low', bedTime: '02:00' },
];

afterEach(() => global.fetch.mockRestore());

async function logDay({ date, mood, bedTime }) {
  await resumeAppAt(`${date}T10:00`);
  await openTab('Today');
  await pressButton(mood);
  await openTrackArea('Sleep');
  await pickTime(/^Bed time,/, bedTime);
  await pressButton('Save');
  await pressButton('Back');
}

test('check 10: offline, mood on 4 days with 7h+ sleep on 3 gives week charts and a comparison', async () => {
  jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  await renderApp();
  for (const day of DAYS) {
    await logDay(day);
  }

  await openTab('Insights');

  expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
  expect(countChartMarks('Mood')).toBe(4);
  expect(countChartMarks('Sleep')).toBe(4);
  expect(
    screen.getByText(
      'Days with 7h+ sleep: mood avg 4.0 vs 3.5 across all 4 days',
    ),
  ).toBeOnTheScreen();
  expect(global.fetch).not.toHaveBeenCalled();
});
