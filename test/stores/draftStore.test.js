import { createTestRuntime, restartRuntime } from '../support/runtime';

test('rapid updates cause one write', () => {
  const { stores, services } = createTestRuntime();
  const setSpy = jest.spyOn(services.storage, 'set');

  stores.drafts.updateDraft('capture', { text: 'a' });
  stores.drafts.updateDraft('capture', { text: 'ab' });
  jest.advanceTimersByTime(400);

  expect(setSpy.mock.calls).toEqual([
    ['g1/drafts/capture', '[{"id":"capture","values":{"text":"ab"}}]'],
  ]);
});

test('a failed draft write is retried by the next flush', () => {
  const runtime = createTestRuntime();
  const { drafts } = runtime.stores;
  drafts.updateDraft('capture', { text: 'a' });
  runtime.services.storage.failWrites(writeIndex => writeIndex === 0);
  drafts.flushDrafts();

  drafts.flushDrafts();

  expect(restartRuntime(runtime).stores.drafts.getDraft('capture')).toEqual({
    text: 'a',
  });
});
