import { screen } from '@testing-library/react-native';
import { renderApp, resumeAppAt } from '../support/app';
import { setNow, toTimestamp } from '../support/clock';
import { pressButton } from '../support/interactions';
import { buildMedicationData, describeSlots } from '../support/medications';

describe('Today', () => {
  test('shows when a dose was taken and how long ago', async () => {
    await renderApp(buildMedicationData());

    await pressButton('Log Methylphenidate 10 mg, 8:00 AM · Not logged yet');
    await resumeAppAt('2027-03-02T11:37');

    expect(
      screen.getByText('Taken at 10:00 AM · 1 h 37 min ago'),
    ).toBeOnTheScreen();
  });

  test('undoes a log', async () => {
    const runtime = await renderApp(buildMedicationData());
    await pressButton(/^Log Methylphenidate/);

    await pressButton('Undo');

    expect(describeSlots(runtime)).toEqual(['08:00 pending']);
  });

  test('keeps a dose unlogged when the write fails', async () => {
    const { services } = await renderApp(buildMedicationData());
    services.storage.failWrites();

    await pressButton(/^Log Methylphenidate/);

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByText('8:00 AM · Not logged yet')).toBeOnTheScreen();
  });

  test('dates a 23:30 slot logged at 00:20 on the evening before, and still reminds that day', async () => {
    setNow('2027-03-03T00:20');
    const runtime = await renderApp(buildMedicationData({ times: ['23:30'] }));

    await pressButton(/^Log Methylphenidate 10 mg, Last evening/);

    expect(
      screen.getByText(
        "Last evening's dose · Taken today at 12:20 AM · Just now",
      ),
    ).toBeOnTheScreen();
    expect(describeSlots(runtime, '2027-03-02')).toEqual(['23:30 taken']);
    expect(describeSlots(runtime, '2027-03-03')).toEqual(['23:30 pending']);
    expect(runtime.services.notifier.getPendingNotifications()).toContainEqual(
      expect.objectContaining({ fireAt: toTimestamp('2027-03-03T23:30') }),
    );
  });

  test("lists yesterday's slot when it was taken this morning", async () => {
    const takenAt = toTimestamp('2027-03-02T07:55');

    await renderApp(buildMedicationData({}, [{ date: '2027-03-01', takenAt }]));

    expect(
      screen.getByText(
        "Yesterday's dose · Taken today at 7:55 AM · 2 h 5 min ago",
      ),
    ).toBeOnTheScreen();
  });

  test('lists a dose dated tomorrow after travel to the west', async () => {
    setTimeZone('Asia/Tokyo');
    const data = buildMedicationData({}, [{ date: '2027-03-03' }]);
    setTimeZone('America/Los_Angeles');
    setNow('2027-03-02T23:05');

    await renderApp(data);

    expect(
      screen.getByText("Tomorrow's dose · Taken today at 3:05 PM · 8 h ago"),
    ).toBeOnTheScreen();
  });

  test('lists an as-needed dose that was taken today', async () => {
    await renderApp(
      buildMedicationData({ times: [] }, [{ scheduledTime: null }]),
    );

    expect(
      screen.getByText('Taken at 8:05 AM · 1 h 55 min ago'),
    ).toBeOnTheScreen();
  });

  test('marks a slot that is still ahead as later', async () => {
    await renderApp(buildMedicationData({ times: ['23:30'] }));

    expect(screen.getByText('11:30 PM · Later today')).toBeOnTheScreen();
  });

  test("names the next morning's weekday before dayStartHour", async () => {
    setNow('2027-03-03T00:40');

    await renderApp({
      ...buildMedicationData({}, [{}]),
      settings: { dayStartHour: 3 },
    });

    expect(screen.getByText('8:00 AM · On Wednesday')).toBeOnTheScreen();
  });
});
