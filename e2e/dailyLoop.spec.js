const { expect, test } = require('@playwright/test');
const { findControl, openPreview, runSteps } = require('./support/preview');

test('a first day from capture to break survives two reloads', async ({
  page,
}) => {
  await openPreview(page);
  await runSteps(page, [
    ['button', 'Continue'],
    ['button', 'Turn on reminders'],
    ['button', 'Quick Capture'],
    ['textbox', 'Your thought', 'call dentist'],
    ['button', 'Save'],
    ['tab', 'Track'],
    ['button', /^Brain Dump,/],
    ['button', 'To task'],
    ['button', 'Back'],
    ['tab', 'Today'],
    ['radio', 'Low'],
    ['button', 'Focus on call dentist'],
  ]);

  await page.clock.fastForward('10:10');
  await page.reload();
  await expect(page.getByText(/^14:\d\d$/)).toBeVisible();

  await page.clock.fastForward('15:00');
  await runSteps(page, [
    ['button', 'Take a 5-minute break'],
    ['button', 'Stop'],
  ]);
  await page.reload();

  await expect(findControl(page, 'radio', 'Low')).toBeChecked();
  await expect(findControl(page, 'checkbox', 'call dentist')).toBeVisible();
  await runSteps(page, [['tab', 'Focus']]);
  await expect(page.getByText('25 minutes so far today')).toBeVisible();
});

test('every tab works offline without a request', async ({ page, context }) => {
  await openPreview(page, 'scenario=sample');
  await context.setOffline(true);
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));

  for (const name of ['Tasks', 'Focus', 'Track', 'Insights']) {
    await runSteps(page, [['tab', name]]);
    await expect(findControl(page, 'heading', name)).toBeVisible();
  }
  await runSteps(page, [['tab', 'Today']]);

  expect(requestUrls).toEqual([]);
});
