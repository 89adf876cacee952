// Writes build/screenshots/<viewport>-<colorScheme>/<screen>-<scenario>.png.
const { expect, test } = require('@playwright/test');
const { collectConsoleProblems } = require('./support/audits');
const {
  listScreenStates,
  openScreenState,
  VIEWPORTS,
  waitForTransitions,
} = require('./support/preview');

const EXTRA_QUERIES = { regular: 'insets=phone', small: '' };

for (const screenState of listScreenStates()) {
  for (const [size, viewport] of Object.entries(VIEWPORTS)) {
    test(`${screenState.title} renders at ${size} size`, async ({ page }) => {
      const consoleProblems = collectConsoleProblems(page);
      await page.setViewportSize(viewport);
      await openScreenState(page, screenState, EXTRA_QUERIES[size]);

      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await waitForTransitions(page);
        await page.screenshot({
          path: `build/screenshots/${size}-${colorScheme}/${screenState.title}.png`,
        });
      }

      expect(consoleProblems).toEqual([]);
    });
  }
}
