// Each audit returns a list of descriptions, which is empty when the screen passes.
const axe = require('axe-core');

const MIN_TARGET_SIZE = 44;

// These rules concern web documents and keyboards, and have no counterpart on a phone.
const DISABLED_AXE_RULES = [
  'page-has-heading-one',
  'scrollable-region-focusable',
];

function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(message.text());
    }
  });
  return problems;
}

async function findAxeViolations(page, options) {
  await page.evaluate(axe.source);
  const rules = Object.fromEntries(
    DISABLED_AXE_RULES.map(id => [id, { enabled: false }]),
  );
  const { violations } = await page.evaluate(
    runOptions => window.axe.run(runOptions),
    { rules, resultTypes: ['violations'], ...options },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
}

/** A cell of a seven-day row needs only the minimum height. */
function findSmallTargets(page) {
  return page.evaluate(minSize => {
    const selector =
      'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]';
    return [...document.querySelectorAll(selector)]
      .filter(element => !element.closest('[aria-hidden=true]'))
      .flatMap(element => {
        const { offsetWidth: width, offsetHeight: height } = element;
        const isWideEnough =
          width >= minSize || element.dataset.testid === 'day-cell';
        return isWideEnough && height >= minSize
          ? []
          : [`${element.ariaLabel}: ${width} x ${height}`];
      });
  }, MIN_TARGET_SIZE);
}

function findHorizontalOverflow(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('main [dir], main [role]')]
      .filter(element => !element.closest('[aria-hidden=true]'))
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > window.innerWidth + 1;
      })
      .map(element => element.ariaLabel ?? element.textContent.slice(0, 60)),
  );
}

module.exports = {
  collectConsoleProblems,
  findAxeViolations,
  findHorizontalOverflow,
  findSmallTargets,
};
