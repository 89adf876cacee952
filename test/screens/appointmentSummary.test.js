import { screen } from '@testing-library/react-native';
import { DISCLAIMER } from '../../src/constants/messages';
import { renderApp } from '../support/app';
import { buildJournalEntry, buildMoodEntry } from '../support/builders';
import {
  openTrackArea,
  pressButton,
  pressRadio,
} from '../support/interactions';
import { buildMedicationData } from '../support/medications';

async function openSummary(data) {
  const runtime = await renderApp(data);
  await openTrackArea('Meds');
  await pressButton('Appointment summary');
  return runtime;
}

async function sharePdf(data) {
  const { services } = await openSummary(data);
  await pressButton('Share as PDF');
  return services.fileSystem.getSharedFiles()[0];
}

test('90 days include a dose that 30 days do not', async () => {
  await openSummary(buildMedicationData({}, [{ date: '2027-01-10' }]));
  expect(screen.getByLabelText('Taken: 0')).toBeOnTheScreen();

  await pressRadio('Last 90 days');

  expect(screen.getByLabelText('Taken: 1')).toBeOnTheScreen();
});

test('doses of a deleted medication are listed as "removed med"', async () => {
  const { doseLogs } = buildMedicationData({}, [{ date: '2027-02-20' }]);

  await openSummary({ doseLogs });

  expect(
    screen.getByRole('heading', { name: 'removed med' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('10 mg · Last logged Feb 20')).toBeOnTheScreen();
});

test('without data there is nothing to share', async () => {
  await openSummary();

  expect(screen.getByText('Nothing to sum up yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share as PDF' })).toBeNull();
});

test('the PDF is dated and has the disclaimer', async () => {
  const { fileName, html } = await sharePdf(buildMedicationData());

  expect(fileName).toBe('amble-summary-2027-03-02.pdf');
  expect(html).toContain('February 1, 2027 to March 2, 2027');
  expect(html).toContain(DISCLAIMER);
});

test('the PDF escapes the name and every dosage', async () => {
  const scheduleHistory = [{ lastDate: '2027-02-20', dosage: '<u>5' }];

  const { html } = await sharePdf(
    buildMedicationData({ name: '<b>&"', dosage: '<i>10', scheduleHistory }),
  );

  expect(html).toContain('<h3>&lt;b&gt;&amp;&quot;</h3>');
  expect(html).toContain('Feb 21: Changed from &lt;u&gt;5 to &lt;i&gt;10');
  expect(html).not.toMatch(/<[biu]>/);
});

test('the PDF has no journal text and no mood note', async () => {
  const { html } = await sharePdf({
    moodEntries: [buildMoodEntry({ note: 'private note' })],
    journalEntries: [
      buildJournalEntry({
        body: 'private entry',
        createdAt: new Date().toISOString(),
      }),
    ],
  });

  expect(html).toContain('<td>4.0</td>');
  expect(html).not.toContain('private');
});

test('a failure to share is shown and can be retried', async () => {
  const { services } = await openSummary(buildMedicationData());
  jest
    .spyOn(services.fileSystem, 'sharePdf')
    .mockRejectedValueOnce(new Error('Injected print failure'));

  await pressButton('Share as PDF');

  expect(
    screen.getByText("Couldn't share the PDF, try again"),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share as PDF' })).toBeEnabled();
});
