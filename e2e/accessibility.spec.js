const { expect, test } = require('@playwright/test');
const {
  collectConsoleProblems,
  findAxeViolations,
  findHorizontalOverflow,
  findSmallTargets,
} = require('./support/audits');
const {
  listScreenStates,
  openScreenState,
  VIEWPORTS,
  waitForTransitions,
} = require('./support/preview');

test.use({ viewport: VIEWPORTS.small });

for (const screenState of listScreenStates()) {
  test(`${screenState.title} passes the audits at 320 dp`, async ({ page }) => {
    const consoleProblems = collectConsoleProblems(page);

    await openScreenState(page, screenState);

    expect.soft(await findAxeViolations(page)).toEqual([]);
    expect.soft(await findSmallTargets(page)).toEqual([]);
    expect.soft(await findHorizontalOverflow(page)).toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await waitForTransitions(page);

    expect
      .soft(await findAxeViolations(page, { runOnly: ['color-contrast'] }))
      .toEqual([]);
    expect(consoleProblems).toEqual([]);
  });

  test(`${screenState.title} fits 320 dp with 200% text`, async ({ page }) => {
    await openScreenState(page, screenState, 'fontScale=2');

    expect(await findHorizontalOverflow(page)).toEqual([]);
  });
}
