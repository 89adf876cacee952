export function createFakeDeviceLocale(preferences) {
  return {
    getPreferences: () => ({
      uses24HourClock: false,
      firstWeekday: 0,
      fontScale: 1,
      ...preferences,
    }),
    hasTimeZoneChanged: () => false,
    reloadApp() {},
  };
}
