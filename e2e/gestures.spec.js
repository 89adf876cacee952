const { expect, test } = require('@playwright/test');
const {
  findControl,
  openPreview,
  runSteps,
  waitForTransitions,
} = require('./support/preview');

async function dragPointer(page, start, offset) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 12 });
  await page.mouse.up();
}

async function swipeDentistTask(page, distance) {
  await openPreview(page, 'scenario=sample');
  await runSteps(page, [['tab', 'Tasks'], waitForTransitions]);
  const box = await findControl(
    page,
    'button',
    /^Call the dentist/,
  ).boundingBox();
  await dragPointer(
    page,
    { x: 200, y: box.y + box.height / 2 },
    { x: distance, y: 0 },
  );
}

test('a swipe to the right completes a task', async ({ page }) => {
  await swipeDentistTask(page, 150);

  await expect(page.getByRole('alert')).toHaveText('Task done');
});

test('a swipe to the left deletes a task', async ({ page }) => {
  await swipeDentistTask(page, -150);

  await expect(page.getByRole('alert')).toHaveText('Task deleted');
});

test('the end of a swipe does not open the editor', async ({ page }) => {
  await swipeDentistTask(page, 150);

  await page.getByRole('alert').waitFor();

  await expect(findControl(page, 'heading', 'Tasks')).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openPreview(page, 'scenario=sample');
  await runSteps(page, [['button', 'Quick Capture'], waitForTransitions]);
  const box = await findControl(
    page,
    'radiogroup',
    'What to capture',
  ).boundingBox();

  await dragPointer(page, { x: 195, y: box.y - 16 }, { x: 0, y: 160 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a sheet hides the screen behind it from screen readers', async ({
  page,
}) => {
  await openPreview(page, 'scenario=sample');

  await runSteps(page, [['button', 'Quick Capture']]);

  await expect(page.getByRole('dialog')).toHaveAttribute('aria-modal', 'true');
  await expect(page.getByRole('tab')).toHaveCount(0);
});
