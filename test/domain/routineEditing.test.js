import {
  changeStarterKind,
  createRoutineValues,
} from '../../src/domain/routineEditing';

test('changeStarterKind replaces an unedited name and steps', () => {
  const changes = changeStarterKind(createRoutineValues('morning'), 'custom');

  expect(changes).toMatchObject({
    kind: 'custom',
    name: '',
    steps: [
      { text: 'Gather what I need' },
      { text: 'Do the first small part' },
    ],
  });
});

test('changeStarterKind keeps an edited name', () => {
  const values = { ...createRoutineValues('morning'), name: 'School run' };

  expect(changeStarterKind(values, 'work').name).toBe('School run');
});

test.each([
  [
    'renamed',
    steps => [{ ...steps[0], text: 'Feed the cat' }, ...steps.slice(1)],
  ],
  ['removed', steps => steps.slice(0, -1)],
  ['reordered', steps => [...steps].reverse()],
])('changeStarterKind keeps the steps after one was %s', (_, editSteps) => {
  const values = createRoutineValues('morning');
  const steps = editSteps(values.steps);

  expect(changeStarterKind({ ...values, steps }, 'work').steps).toBe(steps);
});
