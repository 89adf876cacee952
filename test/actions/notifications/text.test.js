import {
  buildHabit,
  buildMedication,
  buildRoutine,
  buildTask,
} from '../../support/builders';
import { setNow, toTimestamp } from '../../support/clock';
import {
  createSyncedRuntime,
  runDeferredSync,
} from '../../support/notifications';

async function getFirstNotification(options) {
  const { notifier } = await createSyncedRuntime(options);
  return notifier.getPendingNotifications()[0];
}

function buildTwoMedications() {
  return [
    buildMedication(),
    buildMedication({ name: 'Vitamin D', dosage: '' }),
  ];
}

test('a routine reminds by name', async () => {
  const { body } = await getFirstNotification({
    routines: [buildRoutine({ reminderTime: '07:30' })],
  });

  expect(body).toBe("Whenever you're ready: Morning routine");
});

test('a dose reminder has no medication name by default', async () => {
  expect(
    await getFirstNotification({ medications: [buildMedication()] }),
  ).toMatchObject({
    title: 'Medication',
    body: "Whenever you're ready: Wednesday's 8:00 AM dose",
  });
});

test('a shared dose reminder says how many it covers', async () => {
  const { body } = await getFirstNotification({
    medications: buildTwoMedications(),
  });

  expect(body).toBe("Whenever you're ready: Wednesday's 2 doses for 8:00 AM");
});

test('showMedicationNames puts the names in the title', async () => {
  const { title } = await getFirstNotification({
    settings: { showMedicationNames: true },
    medications: buildTwoMedications(),
  });

  expect(title).toBe('Methylphenidate 10 mg, Vitamin D');
});

test('a moved dose reminder names its slot and prompts no dose', async () => {
  const { body } = await getFirstNotification({
    settings: { quietStart: '22:00', quietEnd: '07:00' },
    medications: [buildMedication({ times: ['22:30'] })],
  });

  expect(body).toBe("Your 10:30 PM dose isn't logged yet");
});

test('the text follows a change to the 24-hour clock', async () => {
  const { stores, notifier } = await createSyncedRuntime({
    medications: [buildMedication({ times: ['14:00'] })],
  });

  stores.locale.setState({ uses24HourClock: true });
  await runDeferredSync();

  expect(notifier.getPendingNotifications()[0].body).toBe(
    "Whenever you're ready: Tuesday's 14:00 dose",
  );
});

describe('turning on the app lock', () => {
  async function createNamedNotifications() {
    const name = 'Private';
    const inventory = {
      count: 9,
      countedAt: toTimestamp('2027-03-01T09:00'),
      reminderDate: '2027-03-04',
    };
    const context = await createSyncedRuntime({
      settings: { showMedicationNames: true },
      tasks: [
        buildTask({ title: name, reminderAt: toTimestamp('2027-03-02T11:00') }),
      ],
      habits: [buildHabit({ name, reminderTime: '11:00' })],
      routines: [buildRoutine({ name, reminderTime: '11:00' })],
      medications: [
        buildMedication({ name, dosage: name, times: ['11:00'], inventory }),
      ],
    });
    setNow('2027-03-02T11:05');
    return context;
  }

  test('removes user text from pending and displayed notifications', async () => {
    const { stores, notifier } = await createNamedNotifications();

    stores.settings.saveValues({ appLock: true });
    await runDeferredSync();

    expect(notifier.getPendingNotifications()).toHaveLength(50);
    expect(JSON.stringify(await notifier.listNotifications())).not.toContain(
      'Private',
    );
  });

  test('makes a dose reminder require the unlock, although its text is unchanged', async () => {
    const { stores, notifier } = await createSyncedRuntime({
      medications: [buildMedication()],
    });

    stores.settings.saveValues({ appLock: true });
    await runDeferredSync();

    expect(notifier.getPendingNotifications()[0].requiresUnlock).toBe(true);
  });

  test('removes user text also when scheduling fails', async () => {
    const { stores, notifier } = await createNamedNotifications();
    notifier.failScheduling();

    stores.settings.saveValues({ appLock: true });
    await runDeferredSync();

    expect(JSON.stringify(await notifier.listNotifications())).not.toContain(
      'Private',
    );
  });
});
