// The library's JavaScript, with its validators, is real. Only its native module is mocked.
import { startFocusSession } from '../../src/actions/focusActions';
import {
  buildHabit,
  buildMedication,
  buildRoutine,
  buildTask,
} from '../support/builders';
import { toTimestamp } from '../support/clock';
import {
  createSyncedRuntime,
  syncNotifications,
} from '../support/notifications';
import { loadNotifier } from './loadNotifier';

/** Returns a real notification of every source type, by type. */
async function planEveryType(settings) {
  const inventory = {
    count: 9,
    countedAt: toTimestamp('2027-03-01T09:00'),
    reminderDate: '2027-03-04',
  };
  const { runtime, notifier } = await createSyncedRuntime({
    settings,
    tasks: [buildTask({ reminderAt: toTimestamp('2027-03-02T12:00') })],
    habits: [buildHabit({ reminderTime: '18:00' })],
    routines: [buildRoutine({ reminderTime: '07:30' })],
    medications: [buildMedication({ inventory })],
  });
  startFocusSession(runtime);
  runtime.notificationScheduler.sendTestReminder();
  await syncNotifications(runtime);
  return Object.fromEntries(
    notifier
      .getPendingNotifications()
      .map(notification => [notification.sourceType, notification]),
  );
}

/** Returns what the native module receives for a notification of `sourceType`. */
async function scheduleSample(platform, sourceType, settings) {
  const notification = (await planEveryType(settings))[sourceType];
  const context = loadNotifier(platform);
  await context.notifier.schedule(notification);
  const [payload, trigger] =
    context.nativeModule.createTriggerNotification.mock.calls[0];
  return { ...context, notification, payload, trigger };
}

describe.each(['android', 'ios'])('on %s', platform => {
  test.each([false, true])(
    'the validators accept all 8 source types with appLock %s',
    async appLock => {
      const notifications = Object.values(await planEveryType({ appLock }));
      const { notifier, nativeModule } = loadNotifier(platform);

      await Promise.all(notifications.map(notifier.schedule));

      expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(8);
    },
  );

  test('a validator error becomes a rejection', async () => {
    const { task } = await planEveryType();

    await expect(
      loadNotifier(platform).notifier.schedule({ ...task, id: 7 }),
    ).rejects.toThrow("'notification.id' invalid notification ID");
  });

  test('a time that has just passed is still scheduled', async () => {
    const { task } = await planEveryType();
    jest.setSystemTime(Date.parse(task.fireAt) + 1);

    await expect(loadNotifier(platform).notifier.schedule(task)).resolves.toBe(
      'scheduled',
    );
  });

  test('schedule does nothing and returns denied without permission', async () => {
    const { task } = await planEveryType();
    const { notifier, nativeModule } = loadNotifier(platform, {
      authorizationStatus: 0,
    });

    await expect(notifier.schedule(task)).resolves.toBe('denied');
    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('listNotifications returns our notifications and skips those of the system', async () => {
    const { notifier, nativeModule, notification, payload } =
      await scheduleSample(platform, 'med');
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      { notification: payload },
      { notification: { id: 'group-summary' } },
    ]);

    await expect(notifier.listNotifications()).resolves.toEqual([notification]);
  });

  test.each(['emitForegroundEvent', 'emitBackgroundEvent'])(
    '%s delivers an action',
    async emitterName => {
      const context = await scheduleSample(platform, 'med');
      const onEvent = jest.fn();
      context.notifier.setEventListener(onEvent);

      await context[emitterName]('ACTION_PRESS', {
        notification: context.payload,
        pressAction: { id: 'taken' },
      });

      expect(onEvent.mock.calls).toEqual([
        [
          {
            type: 'action',
            actionId: 'taken',
            opensApp: platform === 'ios',
            notification: context.notification,
          },
        ],
      ]);
    },
  );

  test('the event of a created trigger is ignored', async () => {
    const { notifier, payload, emitForegroundEvent } = await scheduleSample(
      platform,
      'task',
    );
    const onEvent = jest.fn();
    notifier.setEventListener(onEvent);

    await emitForegroundEvent('TRIGGER_NOTIFICATION_CREATED', {
      notification: payload,
    });

    expect(onEvent).not.toHaveBeenCalled();
  });

  test.each([
    [undefined, 'press'],
    [{ id: 'default' }, 'press'],
    [{ id: 'done' }, 'action'],
  ])('a launch with pressAction %j has type %s', async (pressAction, type) => {
    const { notifier, nativeModule, payload } = await scheduleSample(
      platform,
      'task',
    );
    nativeModule.getInitialNotification.mockResolvedValue({
      notification: payload,
      pressAction,
    });

    await expect(notifier.getLaunchEvent()).resolves.toMatchObject({ type });
  });
});

describe('Android payloads', () => {
  test.each([
    ['med', 'reminders', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['timer', 'timer', 'SET_ALARM_CLOCK'],
  ])(
    'a %s uses the %s channel and %s',
    async (sourceType, channelId, alarmType) => {
      const { library, notification, payload, trigger } = await scheduleSample(
        'android',
        sourceType,
      );

      expect(payload.android).toMatchObject({
        channelId,
        smallIcon: 'ic_notification',
      });
      expect(trigger).toMatchObject({
        timestamp: Date.parse(notification.fireAt),
        alarmManager: { type: library.AlarmType[alarmType] },
      });
    },
  );

  test('channels have a sound and no light', async () => {
    const { nativeModule } = await scheduleSample('android', 'task');

    expect(nativeModule.createChannels.mock.calls[0][0]).toMatchObject([
      { id: 'reminders', sound: 'default', lights: false },
      { id: 'timer', sound: 'default', lights: false },
    ]);
  });

  test.each([
    [false, undefined],
    [true, 'default'],
  ])(
    'with appLock %s, actions have launchActivity %s',
    async (appLock, launchActivity) => {
      const { payload } = await scheduleSample('android', 'habit', { appLock });

      expect(payload.android.actions).toEqual([
        { title: 'Done', pressAction: { id: 'done', launchActivity } },
        {
          title: 'In 15 minutes',
          pressAction: { id: 'snooze', launchActivity },
        },
      ]);
    },
  );
});

test('an iOS dose has a sound and foreground actions', async () => {
  const { nativeModule, payload } = await scheduleSample('ios', 'med');

  const [categories] = nativeModule.setNotificationCategories.mock.calls[0];
  expect(payload.ios.sound).toBe('default');
  expect(
    categories.find(({ id }) => id === payload.ios.categoryId).actions,
  ).toMatchObject([
    { title: 'Taken', foreground: true },
    { title: 'Skip', foreground: true },
    { title: 'In 15 minutes', foreground: true },
  ]);
});

test.each([
  ['android', 'Order &lt;b&gt; &amp; &lt;c&gt;'],
  ['ios', 'Order <b> & <c>'],
])('markup in the text is encoded for %s as "%s"', async (platform, text) => {
  const { task } = await planEveryType();
  const { notifier, nativeModule } = loadNotifier(platform);
  const userText = 'Order <b> & <c>';

  await notifier.schedule({ ...task, title: userText, body: userText });

  const [payload] = nativeModule.createTriggerNotification.mock.calls[0];
  expect(payload).toMatchObject({ title: text, body: text });
});
