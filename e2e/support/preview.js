const { readdirSync } = require('node:fs');
const path = require('node:path');

const START_TIME = new Date('2027-01-13T09:41:00-05:00');
const TRANSITION_TIMEOUT_MS = 300;
const SCREENS_DIRECTORY = path.join(__dirname, '../screens');

const VIEWPORTS = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

/** Opens the preview with `query` on Wednesday 13 January 2027 at 09:41. */
async function openPreview(page, query = '') {
  await page.clock.install({ time: START_TIME });
  await page.goto(`/?${query}`);
  await page.getByRole('heading').first().waitFor();
}

function findControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first();
}

/** A step is `[role, name]` to click, `[role, name, text]` to fill, or a function of `page`. */
async function runSteps(page, steps) {
  for (const step of steps) {
    if (typeof step === 'function') {
      await step(page);
    } else {
      const [role, name, text] = step;
      const control = findControl(page, role, name);
      await (text === undefined ? control.click() : control.fill(text));
    }
  }
}

/** Returns each entry of `e2e/screens` once per scenario. The scenario 'fresh' is a first launch. */
function listScreenStates() {
  return readdirSync(SCREENS_DIRECTORY)
    .flatMap(fileName => require(path.join(SCREENS_DIRECTORY, fileName)))
    .flatMap(({ name, scenarios, query, steps = [] }) =>
      scenarios.map(scenario => ({
        title: `${name}-${scenario}`,
        query: [scenario !== 'fresh' && `scenario=${scenario}`, query]
          .filter(Boolean)
          .join('&'),
        steps,
      })),
    );
}

function waitForTransitions(page) {
  return page.waitForTimeout(TRANSITION_TIMEOUT_MS);
}

async function openScreenState(page, { query, steps }, extraQuery = '') {
  await openPreview(page, `${query}&${extraQuery}`);
  await runSteps(page, steps);
  await waitForTransitions(page);
}

module.exports = {
  VIEWPORTS,
  findControl,
  listScreenStates,
  openPreview,
  openScreenState,
  runSteps,
  waitForTransitions,
};
