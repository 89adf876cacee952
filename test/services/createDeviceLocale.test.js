import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { createDeviceLocale } from '../../src/services/createDeviceLocale';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setCalendar(overrides) {
  getCalendars.mockReturnValue([
    {
      timeZone: 'Europe/London',
      uses24hourClock: true,
      firstWeekday: 2,
      ...overrides,
    },
  ]);
}

test.each([
  ['Sunday', 1, 0],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
])(
  'getPreferences converts %s from %i to %i',
  (_weekdayName, firstWeekday, expected) => {
    setCalendar({ firstWeekday });

    expect(createDeviceLocale().getPreferences().firstWeekday).toBe(expected);
  },
);

test('getPreferences reads the current clock format', () => {
  setCalendar({ uses24hourClock: true });
  const deviceLocale = createDeviceLocale();

  setCalendar({ uses24hourClock: false });

  expect(deviceLocale.getPreferences().uses24HourClock).toBe(false);
});

test.each([
  [false, 'Europe/London'],
  [true, 'Asia/Tokyo'],
])(
  'hasTimeZoneChanged is %s in %s after a launch in Europe/London',
  (expected, timeZone) => {
    setCalendar({ timeZone: 'Europe/London' });
    const deviceLocale = createDeviceLocale();

    setCalendar({ timeZone });

    expect(deviceLocale.hasTimeZoneChanged()).toBe(expected);
  },
);

test('reloadApp restarts the JavaScript runtime', () => {
  setCalendar();

  createDeviceLocale().reloadApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
