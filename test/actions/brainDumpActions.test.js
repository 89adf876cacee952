import { convertThoughtToTask } from '../../src/actions/brainDumpActions';
import { buildBrainDumpItem } from '../support/builders';
import { createTestRuntime } from '../support/runtime';

function createRuntimeWithThought(text) {
  const runtime = createTestRuntime({
    brainDumpItems: [buildBrainDumpItem({ text })],
  });
  return { runtime, item: runtime.stores.brainDumpItems.getAll()[0] };
}

test('a 350-character thought keeps its full text in the notes', () => {
  const text = 'remember. '.repeat(35);
  const { runtime, item } = createRuntimeWithThought(text);

  convertThoughtToTask(runtime, item);

  expect(runtime.stores.tasks.getAll()).toMatchObject([
    { title: `${'remember. '.repeat(7)}remember.…`, notes: text },
  ]);
});

test('a 200-character thought becomes the whole title', () => {
  const text = 'a'.repeat(200);
  const { runtime, item } = createRuntimeWithThought(text);

  convertThoughtToTask(runtime, item);

  expect(runtime.stores.tasks.getAll()).toMatchObject([
    { title: text, notes: '' },
  ]);
});

test('the first line of a multi-line thought becomes the title', () => {
  const { runtime, item } = createRuntimeWithThought('Shopping\nmilk\nbread');

  convertThoughtToTask(runtime, item);

  expect(runtime.stores.tasks.getAll()).toMatchObject([
    { title: 'Shopping', notes: 'Shopping\nmilk\nbread' },
  ]);
});

test('converting twice creates one task', () => {
  const { runtime, item } = createRuntimeWithThought('call dentist');

  convertThoughtToTask(runtime, item);
  convertThoughtToTask(runtime, item);

  expect(runtime.stores.tasks.getAll()).toHaveLength(1);
});

test('undo reverses both records of a conversion', () => {
  const { runtime, item } = createRuntimeWithThought('call dentist');

  convertThoughtToTask(runtime, item).undo();

  expect(runtime.stores.tasks.getAll()).toEqual([]);
  expect(runtime.stores.brainDumpItems.getAll()).toEqual([item]);
});
