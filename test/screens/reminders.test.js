import { screen } from '@testing-library/react-native';
import { createFakeNotifier } from '../fakes/createFakeNotifier';
import { advanceTime, renderApp } from '../support/app';
import { buildHabit, buildMedication, buildTask } from '../support/builders';
import { toTimestamp } from '../support/clock';
import {
  openTab,
  pickTime,
  pressButton,
  pressSwitch,
} from '../support/interactions';
import { listPendingTimes } from '../support/notifications';

const QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const lateTask = buildTask({ reminderAt: toTimestamp('2027-03-02T23:00') });

async function renderWithDevice({ device, ...options } = {}) {
  const notifier = createFakeNotifier(device);
  await renderApp({ ...options, services: { notifier } });
  return notifier;
}

async function openSetting(title, options) {
  const notifier = await renderWithDevice(options);
  await pressButton('Settings');
  await pressButton(new RegExp(`^${title},`));
  return notifier;
}

describe('Reminders', () => {
  test('lists the next reminders and how far they are set', async () => {
    await openSetting('Reminders', {
      habits: [buildHabit({ reminderTime: '18:00' })],
    });

    expect(screen.getByText('Today · 6:00 PM')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Every reminder is set until April 20\./),
    ).toBeOnTheScreen();
  });

  test('says how to add the first reminder', async () => {
    await openSetting('Reminders');

    expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
  });

  test('sends a test reminder, also in quiet hours', async () => {
    const notifier = await openSetting('Reminders', {
      settings: { quietStart: '09:00', quietEnd: '11:00' },
    });

    await pressButton('Send a test reminder');
    await advanceTime(5000);

    expect(notifier.getDisplayedNotifications()).toMatchObject([
      { title: 'Test reminder' },
    ]);
  });

  test('turns medication names on', async () => {
    const notifier = await openSetting('Reminders', {
      medications: [buildMedication()],
    });

    await pressSwitch('Show med names');

    expect(notifier.getPendingNotifications()[0].title).toBe(
      'Methylphenidate 10 mg',
    );
  });

  test('asks for a permission that was never asked for', async () => {
    await openSetting('Reminders', { device: { permission: 'undetermined' } });

    await pressButton('Turn on reminders');

    expect(
      screen.getByRole('button', { name: 'Notifications, On' }),
    ).toBeOnTheScreen();
  });

  test.each([{ permission: 'denied' }, { isReminderChannelBlocked: true }])(
    'links to the system settings with %j',
    async device => {
      const notifier = await openSetting('Reminders', { device });

      await pressButton('Open settings');

      expect(notifier.getOpenedSettingsPages()).toEqual(['notifications']);
    },
  );

  test('says when only timer alerts are blocked', async () => {
    await openSetting('Reminders', { device: { isTimerChannelBlocked: true } });

    expect(screen.getByText('Timer alerts are off')).toBeOnTheScreen();
  });

  test('links to the exact-alarm permission while it is missing', async () => {
    const notifier = await openSetting('Reminders', {
      device: { exactAlarmPermission: 'denied' },
    });

    await pressButton(/^Allow exact timing/);

    expect(notifier.getOpenedSettingsPages()).toEqual(['exactAlarm']);
  });
});

describe('Quiet hours', () => {
  test('the switch prefills 22:00 to 07:00', async () => {
    await openSetting('Quiet hours');

    await pressSwitch('Quiet hours');

    expect(screen.getByLabelText('Quiet from, 10:00 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Quiet until, 7:00 AM')).toBeOnTheScreen();
  });

  test('a new end moves the reminders', async () => {
    const notifier = await openSetting('Quiet hours', {
      settings: QUIET_HOURS,
      tasks: [lateTask],
    });

    await pickTime(/^Quiet until/, '08:30');

    expect(listPendingTimes(notifier, 'task')).toEqual(['2027-03-03T08:30']);
  });

  test('turning them off restores the original time', async () => {
    const notifier = await openSetting('Quiet hours', {
      settings: QUIET_HOURS,
      tasks: [lateTask],
    });

    await pressSwitch('Quiet hours');

    expect(listPendingTimes(notifier, 'task')).toEqual(['2027-03-02T23:00']);
  });

  test('equal times are refused', async () => {
    await openSetting('Quiet hours', { settings: QUIET_HOURS });

    await pickTime(/^Quiet until/, '22:00');

    expect(screen.getByText('Choose two different times.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Quiet until, 7:00 AM')).toBeOnTheScreen();
  });
});

test('an editor says when quiet hours will move its reminder', async () => {
  await renderWithDevice({ settings: QUIET_HOURS, tasks: [lateTask] });

  await pressButton(/^Call the dentist/);

  expect(
    screen.getByText('Arrives at 7:00 AM, after quiet hours'),
  ).toBeOnTheScreen();
});

test('turning on a reminder asks for permission', async () => {
  const notifier = await renderWithDevice({
    device: { permission: 'undetermined' },
    tasks: [buildTask()],
  });
  await pressButton(/^Call the dentist/);

  await pressSwitch('Reminder');

  await expect(notifier.permission()).resolves.toBe('granted');
});

test('starting a timer asks for permission and schedules its end', async () => {
  const notifier = await renderWithDevice({
    device: { permission: 'undetermined' },
  });
  await openTab('Focus');

  await pressButton('Start');

  expect(listPendingTimes(notifier, 'timer')).toEqual(['2027-03-02T10:25']);
});

test.each([
  ['denied', 1],
  ['granted', 0],
  [null, 0],
])(
  'with exactAlarmPermission %s, Focus shows %i links to it',
  async (exactAlarmPermission, linkCount) => {
    await renderWithDevice({ device: { exactAlarmPermission } });

    await openTab('Focus');

    expect(screen.queryAllByText('Allow exact timing')).toHaveLength(linkCount);
  },
);
