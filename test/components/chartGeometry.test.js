import {
  createCurvePath,
  createPoints,
  createTicks,
  splitAtGaps,
} from '../../src/components/charts/chartGeometry';

test.each([
  { values: [25, null, 75], step: 10, expected: [0, 40, 80] },
  { values: [480, 480], step: 60, expected: [0, 240, 480] },
  { values: [481], step: 60, expected: [0, 300, 600] },
  { values: [0, null], step: 10, expected: [0, 10, 20] },
])(
  'createTicks covers $values with $expected',
  ({ values, step, expected }) => {
    expect(createTicks(values, step)).toEqual(expected);
  },
);

test('createPoints centres each value in its column, between the outer ticks', () => {
  const points = createPoints({
    dates: ['2027-02-28', '2027-03-01', '2027-03-02'],
    values: [1, null, 5],
    ticks: [1, 3, 5],
    columnWidth: 30,
  });

  expect(points).toMatchObject([
    { x: 15, y: 114 },
    { x: 45, y: null },
    { x: 75, y: 10 },
  ]);
});

test('splitAtGaps breaks at null but not at zero', () => {
  const points = [null, 2, 0, null, null, 4].map(value => ({ value }));

  expect(splitAtGaps(points)).toEqual([
    [{ value: 2 }, { value: 0 }],
    [{ value: 4 }],
  ]);
});

test('createCurvePath is level at both ends of a segment', () => {
  const points = [
    { x: 10, y: 100 },
    { x: 30, y: 20 },
  ];

  expect(createCurvePath(points)).toBe('M10 100C20 100 20 20 30 20');
});
