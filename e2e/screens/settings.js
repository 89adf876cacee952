const OPEN_SETTINGS = ['button', 'Settings'];

/** react-native-web derives AppState from the page's visibility. */
function cycleAppState(page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

module.exports = [
  { name: 'settings', scenarios: ['sample', 'empty'], steps: [OPEN_SETTINGS] },
  {
    name: 'settings-no-passcode',
    scenarios: ['empty'],
    query: 'security=none',
    steps: [
      OPEN_SETTINGS,
      page =>
        page.getByText('Restore from a file').last().scrollIntoViewIfNeeded(),
    ],
  },
  {
    name: 'settings-timer-lengths',
    scenarios: ['empty'],
    steps: [OPEN_SETTINGS, ['button', /^Focus and break/]],
  },
  {
    name: 'settings-day-end',
    scenarios: ['empty'],
    steps: [OPEN_SETTINGS, ['button', /^My day ends at/]],
  },
  {
    name: 'settings-appearance',
    scenarios: ['empty'],
    steps: [OPEN_SETTINGS, ['button', /^Appearance/]],
  },
  {
    name: 'about',
    scenarios: ['empty'],
    steps: [OPEN_SETTINGS, ['button', /^About and privacy/]],
  },
  {
    name: 'lock',
    scenarios: ['sample'],
    steps: [
      OPEN_SETTINGS,
      ['switch', 'App lock'],
      ['button', 'Authenticate'],
      page =>
        page.getByRole('switch', { name: 'App lock', checked: true }).waitFor(),
      cycleAppState,
      ['button', 'Cancel'],
    ],
  },
];
