import fc from 'fast-check';
import { EVERY_DAY } from '../../src/constants/time';
import { selectWeeklyAdherence } from '../../src/selectors/doseSelectors';
import { listDatesEndingOn } from '../../src/utils/dateKeys';
import { setNow, toTimestamp } from '../support/clock';
import {
  buildMedicationData,
  listReminderTimestamps,
} from '../support/medications';
import { createTestRuntime } from '../support/runtime';

function getAdherence(data) {
  return selectWeeklyAdherence(createTestRuntime(data).stores);
}

test('a medication added today with its only dose logged gives 100%', () => {
  const createdAt = toTimestamp('2027-03-02T09:30');

  expect(
    getAdherence(buildMedicationData({ createdAt }, [{}])).percentage,
  ).toBe(100);
});

test('there is no percentage before a slot counts', () => {
  const createdAt = toTimestamp('2027-03-02T09:30');

  expect(
    getAdherence(buildMedicationData({ createdAt })).percentage,
  ).toBeNull();
});

describe('a weekday medication', () => {
  const days = [1, 2, 3, 4, 5];

  test('gives 100% with all five doses taken', () => {
    const dates = [
      '2027-02-24',
      '2027-02-25',
      '2027-02-26',
      '2027-03-01',
      '2027-03-02',
    ];
    const data = buildMedicationData(
      { days },
      dates.map(date => ({ date })),
    );

    expect(getAdherence(data)).toMatchObject({ percentage: 100, slotCount: 5 });
  });

  test('has no weekend reminder', async () => {
    const runtime = createTestRuntime(buildMedicationData({ days }));

    const timestamps = await listReminderTimestamps(runtime, 'med');

    expect(
      new Set(timestamps.map(timestamp => new Date(timestamp).getDay())),
    ).toEqual(new Set(days));
  });
});

test('a slot that is still ahead counts only once it is logged', () => {
  const times = ['20:00'];

  expect(getAdherence(buildMedicationData({ times })).slotCount).toBe(6);
  expect(
    getAdherence(buildMedicationData({ times }, [{ scheduledTime: '20:00' }]))
      .slotCount,
  ).toBe(7);
});

test('logs of a deleted medication do not count', () => {
  const { doseLogs } = buildMedicationData({}, [{}]);

  expect(getAdherence({ doseLogs }).slotCount).toBe(0);
});

test('without createdAt, slots count from a first log that is months old', () => {
  const data = buildMedicationData({ createdAt: null }, [
    { date: '2026-11-10' },
    { date: '2027-03-02' },
  ]);

  expect(getAdherence(data)).toMatchObject({ takenCount: 1, slotCount: 7 });
});

describe('against a naive reference', () => {
  const TIMES = ['06:00', '08:00', '13:00', '23:30'];
  const DATES = listDatesEndingOn('2027-03-02', 13);
  const dateArbitrary = fc.constantFrom(...DATES);
  const timeArbitrary = fc.constantFrom(
    '00:00',
    '07:59',
    '12:30',
    '23:59',
    ...TIMES,
  );
  const scheduleArbitraries = {
    times: fc.subarray(TIMES),
    days: fc.subarray(EVERY_DAY, { minLength: 1 }),
    active: fc.constantFrom(true, true, false),
  };
  const medicationArbitrary = fc.record({
    ...scheduleArbitraries,
    createdAt: fc.option(
      fc
        .tuple(dateArbitrary, timeArbitrary)
        .map(parts => toTimestamp(parts.join('T'))),
    ),
    scheduleHistory: fc.uniqueArray(
      fc.record({ ...scheduleArbitraries, lastDate: dateArbitrary }),
      {
        maxLength: 3,
        selector: schedule => schedule.lastDate,
      },
    ),
  });
  const logsArbitrary = fc.uniqueArray(
    fc.record({
      date: dateArbitrary,
      scheduledTime: fc.constantFrom(null, ...TIMES),
      status: fc.constantFrom('taken', 'skipped'),
    }),
    { selector: log => `${log.date} ${log.scheduledTime}` },
  );

  function calculateReferenceAdherence({
    medications: [medication],
    doseLogs,
  }) {
    const startMs = Math.min(
      medication.createdAt ? Date.parse(medication.createdAt) : Infinity,
      ...doseLogs
        .filter(log => log.scheduledTime)
        .map(log => Date.parse(`${log.date}T${log.scheduledTime}`)),
    );
    let slotCount = 0;
    let takenCount = 0;
    for (const date of DATES.slice(-7)) {
      const [schedule = medication] = medication.scheduleHistory.filter(
        ({ lastDate }) => lastDate >= date,
      );
      for (const time of TIMES) {
        const instant = new Date(`${date}T${time}`);
        const log = doseLogs.find(
          candidate =>
            candidate.date === date && candidate.scheduledTime === time,
        );
        const isScheduled =
          schedule.active &&
          schedule.days.includes(instant.getDay()) &&
          schedule.times.includes(time);
        if (
          log ||
          (isScheduled && instant >= startMs && instant <= Date.now())
        ) {
          slotCount += 1;
          takenCount += log?.status === 'taken' ? 1 : 0;
        }
      }
    }
    const percentage =
      slotCount === 0 ? null : Math.round((takenCount * 100) / slotCount);
    return { slotCount, takenCount, percentage };
  }

  test('adherence is equal for random schedules and logs', () => {
    fc.assert(
      fc.property(
        medicationArbitrary,
        logsArbitrary,
        timeArbitrary,
        (medication, logs, time) => {
          setNow(`2027-03-02T${time}`);
          const data = buildMedicationData(medication, logs);

          expect(getAdherence(data)).toMatchObject(
            calculateReferenceAdherence(data),
          );
        },
      ),
      { seed: 20270302, numRuns: 1000 },
    );
  });
});
