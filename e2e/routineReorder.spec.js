const { expect, test } = require('@playwright/test');
const {
  findControl,
  openPreview,
  runSteps,
  waitForTransitions,
} = require('./support/preview');

const LONG_PRESS_DURATION_MS = 500;
// A pan discards the movement before it activates, so each pointer move must be short.
const POINTER_MOVE_COUNT = 60;

async function getHandleCenter(page, stepNumber) {
  const box = await findControl(
    page,
    'button',
    `Reorder step ${stepNumber}`,
  ).boundingBox();
  return [box.x + box.width / 2, box.y + box.height / 2];
}

async function dragStep(page, fromStepNumber, toStepNumber) {
  const target = await getHandleCenter(page, toStepNumber);
  await page.mouse.move(...(await getHandleCenter(page, fromStepNumber)));
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(...target, { steps: POINTER_MOVE_COUNT });
  await waitForTransitions(page);
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'scenario=sample');
  await runSteps(page, [
    ['button', /^Morning routine/],
    ['button', 'Edit routine'],
    waitForTransitions,
  ]);
});

test('a step dragged down is saved at its new index', async ({ page }) => {
  await dragStep(page, 1, 3);
  await expect(findControl(page, 'textbox', 'Step 3')).toHaveValue(
    'Drink a glass of water',
  );

  await runSteps(page, [['button', 'Save']]);

  await expect(page.getByRole('checkbox')).toHaveText([
    'Open the curtains',
    'Eat something',
    'Drink a glass of water',
    'Pack my bag',
    'Keys, wallet, phone',
  ]);
});

test('a step dragged up keeps its unsaved text', async ({ page }) => {
  await runSteps(page, [
    ['button', 'Add a step'],
    ['textbox', 'Step 6', 'Feed the cat'],
  ]);

  await dragStep(page, 6, 1);

  await expect(findControl(page, 'textbox', 'Step 1')).toHaveValue(
    'Feed the cat',
  );
});
