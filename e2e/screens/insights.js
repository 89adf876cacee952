const OPEN_INSIGHTS = ['tab', 'Insights'];
const OPEN_MONTH = [OPEN_INSIGHTS, ['radio', 'Month']];

module.exports = [
  { name: 'insights', scenarios: ['empty', 'sample'], steps: [OPEN_INSIGHTS] },
  {
    name: 'insights-one-entry',
    scenarios: ['empty'],
    steps: [['button', 'Good'], OPEN_INSIGHTS],
  },
  {
    name: 'insights-earlier-period',
    scenarios: ['empty', 'sample'],
    steps: [...OPEN_MONTH, ['button', 'Earlier period']],
  },
  {
    name: 'insights-all-comparisons',
    scenarios: ['sample'],
    steps: [...OPEN_MONTH, ['button', 'Show more']],
  },
  {
    name: 'insights-chart-value',
    scenarios: ['sample'],
    steps: [...OPEN_MONTH, ['img', /^Sleep chart/]],
  },
];
