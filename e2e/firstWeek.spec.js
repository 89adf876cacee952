const { expect, test } = require('@playwright/test');
const { findControl, openPreview, runSteps } = require('./support/preview');

const ORDINARY_DAYS = [
  { date: '2027-01-15', mood: 'Great', bedTime: '23:00' },
  { date: '2027-01-16', mood: 'Rough', bedTime: '02:00' },
  { date: '2027-01-17', mood: 'Good', bedTime: '23:00' },
  { date: '2027-01-18', mood: 'Okay', bedTime: '23:30' },
  { date: '2027-01-19', mood: 'Good', bedTime: '22:45' },
];

function parseLocalTime(localTime) {
  return Date.parse(`${localTime}:00-05:00`);
}

async function advanceClockTo(page, localTime) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.fastForward(parseLocalTime(localTime) - nowMs);
}

function listTimeSteps(buttonName, time) {
  return [
    ['button', buttonName],
    ['textbox', 'Time', time],
    ['button', 'Done'],
  ];
}

function answerNotification(page, text, buttonName) {
  return findControl(page, 'region', 'Notification')
    .filter({ hasText: text })
    .getByRole('button', { name: buttonName, exact: true })
    .click();
}

function expectButton(page, name) {
  return expect(findControl(page, 'button', name)).toBeVisible();
}

test('a first week from a fresh install, then six days away', async ({
  page,
}) => {
  test.slow();
  await openPreview(page);

  await test.step('set up a habit, a medication and a task', () =>
    runSteps(page, [
      ['button', 'Continue'],
      ['button', 'Turn on reminders'],
      ['button', /^Start a habit/],
      ['textbox', 'Name', 'Walk outside'],
      ['switch', /^Reminder/],
      ['button', 'Save'],
      ['button', /^Add a medication/],
      ['textbox', 'Name', 'Guanfacine'],
      ...listTimeSteps(/^Dose 1 time/, '23:30'),
      ['button', 'Save'],
      ['button', 'Add your first task'],
      ['textbox', 'Title', 'Pay rent'],
      ['radio', 'Tomorrow'],
      ['button', 'Save'],
    ]));

  await test.step('a capture takes two taps', async () => {
    await runSteps(page, [['button', 'Quick Capture']]);
    await expect(findControl(page, 'textbox', 'Your thought')).toBeFocused();
    await page.keyboard.type('call dentist');
    await runSteps(page, [['button', 'Save']]);
    await expect(page.getByText('Saved to Brain Dump')).toBeVisible();
  });

  await test.step('a focus session takes one tap', async () => {
    await runSteps(page, [['button', 'Focus on Pay rent']]);
    await advanceClockTo(page, '2027-01-13T10:15');
    await answerNotification(page, 'Focus timer', 'Dismiss');
    await expect(
      findControl(page, 'heading', '25 minutes of focus'),
    ).toBeVisible();
    await runSteps(page, [['button', 'Done for now']]);
  });

  await test.step('a habit takes one tap', async () => {
    await runSteps(page, [['checkbox', 'Walk outside']]);
    await expectButton(page, 'Walk outside, 1-day kind streak');
  });

  await test.step('a mood takes one tap', async () => {
    await runSteps(page, [['button', 'Low']]);
    await expectButton(page, /^Latest: Low at 10:/);
  });

  await test.step('a snoozed dose takes one tap after midnight', async () => {
    await advanceClockTo(page, '2027-01-13T23:31');
    await answerNotification(page, '11:30 PM dose', 'In 15 minutes');
    await advanceClockTo(page, '2027-01-14T00:20');
    await runSteps(page, [['button', /^Log Guanfacine, Last evening/]]);
    await page.reload();
    await expectButton(page, /^Guanfacine, Last evening.*12:2\d AM/);
  });

  await test.step('Thursday is an off day', async () => {
    await advanceClockTo(page, '2027-01-14T09:05');
    await answerNotification(page, 'Walk outside', 'Dismiss');
  });

  for (const { date, mood, bedTime } of ORDINARY_DAYS) {
    await test.step(`answer the reminders and log ${date}`, async () => {
      await advanceClockTo(page, `${date}T00:05`);
      await answerNotification(page, '11:30 PM dose', 'Taken');
      await advanceClockTo(page, `${date}T09:05`);
      await answerNotification(page, 'Walk outside', 'Done');
      await runSteps(page, [
        ['button', mood],
        ['tab', 'Track'],
        ['button', /^Sleep,/],
        ...listTimeSteps(/^Bed time,/, bedTime),
        ['button', 'Save'],
        ['button', 'Back'],
        ['tab', 'Today'],
      ]);
    });
  }

  await test.step('the week has its figures after a reload', async () => {
    await page.reload();
    await expectButton(page, 'Walk outside, 6-day kind streak');
    await runSteps(page, [['button', "This week's doses"]]);
    await expect(page.getByText('6 of 6 doses')).toBeVisible();
    await runSteps(page, [
      ['button', 'Back'],
      ['tab', 'Insights'],
    ]);
    await expect(
      page.getByText('7h+ sleep: mood avg 4.0 vs 3.2 across all 6 days'),
    ).toBeVisible();
  });

  await test.step('"Start light" restores the streak after the absence', async () => {
    await page.goto('about:blank');
    await page.clock.setSystemTime(parseLocalTime('2027-01-26T10:00'));
    await page.goto('/');
    await expectButton(page, 'Walk outside, Fresh start');
    await runSteps(page, [['button', 'Start light']]);
    await expectButton(page, 'Walk outside, 6-day kind streak');
  });
});
