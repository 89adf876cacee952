import { loadNotifier } from './loadNotifier';

afterEach(() => jest.restoreAllMocks());

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('authorizationStatus %i is %s', async (authorizationStatus, expected) => {
  const { notifier } = loadNotifier('ios', { authorizationStatus });

  await expect(notifier.permission()).resolves.toBe(expected);
});

test('requestPermission reads the settings when the prompt rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { notifier, nativeModule } = loadNotifier('android', {
    authorizationStatus: 0,
  });
  nativeModule.requestPermission.mockRejectedValue(new Error('No activity'));

  await expect(notifier.requestPermission()).resolves.toBe('denied');
});

test.each([
  ['android', 0, 'denied'],
  ['android', 1, 'granted'],
  ['ios', 1, null],
])(
  'on %s, alarm setting %i gives exactAlarmPermission %s',
  async (platform, alarm, expected) => {
    const { notifier } = loadNotifier(platform, { android: { alarm } });

    await expect(notifier.getDeliverySettings()).resolves.toMatchObject({
      exactAlarmPermission: expected,
    });
  },
);

test('getDeliverySettings reports each blocked Android channel', async () => {
  const { notifier, nativeModule } = loadNotifier('android');
  nativeModule.isChannelBlocked.mockImplementation(async id => id === 'timer');

  await expect(notifier.getDeliverySettings()).resolves.toMatchObject({
    isReminderChannelBlocked: false,
    isTimerChannelBlocked: true,
  });
});

test('openSettings opens the notification settings on Android', async () => {
  const { notifier, nativeModule } = loadNotifier('android');

  await notifier.openSettings();

  expect(nativeModule.openNotificationSettings).toHaveBeenCalled();
});

test("openSettings opens the app's settings on iOS", async () => {
  const { notifier, Linking } = loadNotifier('ios');

  await notifier.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('cancel uses the call that also clears a displayed notification', async () => {
  const { notifier, nativeModule } = loadNotifier('ios');

  await notifier.cancel('timer@1');

  expect(nativeModule.cancelNotification).toHaveBeenCalledWith('timer@1');
});
