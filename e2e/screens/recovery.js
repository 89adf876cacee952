const storageV1 = require('../../test/fixtures/storage-v1.json');

const [task] = JSON.parse(storageV1['g1/tasks/open']);

/** Returns a step that restarts the preview with only `storedValues` in its storage. */
function createRestartStep(expectedHeading, storedValues) {
  return async page => {
    await page.evaluate(values => {
      localStorage.clear();
      Object.assign(localStorage, values);
    }, storedValues);
    await page.reload();
    await page.getByRole('heading', { name: expectedHeading }).waitFor();
  };
}

/** React logs the render error that the recovery state injects. */
function muteConsoleErrors(page) {
  return page.addInitScript(() => {
    console.error = () => {};
  });
}

module.exports = [
  {
    name: 'recovery',
    scenarios: ['fresh'],
    steps: [
      muteConsoleErrors,
      createRestartStep("Let's try that again", {
        'g1/settings': JSON.stringify({ onboarded: true }),
        'g1/tasks/open': JSON.stringify([
          { ...task, title: {}, dueDate: null, recurrence: null },
        ]),
      }),
    ],
  },
  {
    name: 'update-required',
    scenarios: ['fresh'],
    steps: [createRestartStep('Amble needs an update', { schemaVersion: '2' })],
  },
];
