import { buildTask } from '../support/builders';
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

test('an update to null removes the stored draft', () => {
  const { stores, services } = createTestRuntime();
  stores.drafts.updateDraft('capture', { text: 'a' });
  stores.drafts.flushDrafts();

  stores.drafts.updateDraft('capture', null);
  stores.drafts.flushDrafts();

  expect(services.storage.get('g1/drafts/capture')).toBeUndefined();
});

test('a draft is kept when the write that replaces it fails', () => {
  const { stores, services } = createTestRuntime();
  stores.drafts.updateDraft('capture', { text: 'a' });
  services.storage.failWrites();

  expect(() =>
    stores.drafts.removeDraft('capture', () =>
      stores.tasks.saveRecord(buildTask()),
    ),
  ).toThrow('Storage write failed');
  expect(stores.drafts.getDraft('capture')).toEqual({ text: 'a' });
});
