import { createRandom } from '../../dev/scenarios/createRandom';
import { createScenarioStorage } from '../../dev/scenarios/createScenarioStorage';
import { createRuntime } from '../../src/createRuntime';
import { COLLECTION_DEFINITIONS } from '../../src/stores/collectionDefinitions';
import { sortBy } from '../../src/utils/arrays';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { attemptWrite, restartRuntime } from '../support/runtime';
import {
  findSampleRecords,
  UNDO_FAULT_CASES,
  WRITE_FAULT_CASES,
} from './writeFaultCases';

afterEach(() => jest.restoreAllMocks());

function launchWithValues(values) {
  return createRuntime(
    createFakeServices({ storage: createFakeStorage(values) }),
  );
}

function readStoredData(runtime) {
  const { stores } = restartRuntime(runtime);
  return [
    stores.settings.getState(),
    stores.drafts.listDraftIds().map(stores.drafts.getDraft),
    ...Object.keys(COLLECTION_DEFINITIONS).map(name =>
      sortBy(stores[name].getAll(), record => record.id),
    ),
  ];
}

/** Every call generates the same ids. */
function runAction(runtime, [action, getParameters]) {
  const random = createRandom(1);
  jest
    .spyOn(Math, 'random')
    .mockImplementation(() => random.nextInteger(0, 15) / 16);
  const records = findSampleRecords(runtime.stores);
  return action(runtime, ...(getParameters?.(records, runtime.stores) ?? []));
}

function createInitialValues([, , prepareRuntime]) {
  const storage = createScenarioStorage('sample');
  prepareRuntime?.(createRuntime(createFakeServices({ storage })));
  return storage.dumpValues();
}

/** Calls `writeRecords` and returns the index of each storage write that it made. */
function listWriteIndexes({ services }, writeRecords) {
  const shouldFailWrite = jest.fn(() => false);
  services.storage.failWrites(shouldFailWrite);
  writeRecords();
  return shouldFailWrite.mock.calls.map(([writeIndex]) => writeIndex);
}

function addActionName(testCase) {
  return [testCase[0].name, testCase];
}

test.each(WRITE_FAULT_CASES.map(addActionName))(
  '%s applies exactly once when any of its writes fails',
  (_, testCase) => {
    const initialValues = createInitialValues(testCase);
    const reference = launchWithValues(initialValues);
    const initialData = readStoredData(reference);
    const writeIndexes = listWriteIndexes(reference, () =>
      runAction(reference, testCase),
    );
    const expectedData = readStoredData(reference);
    expect(expectedData).not.toEqual(initialData);

    for (const failingIndex of writeIndexes) {
      const runtime = launchWithValues(initialValues);
      runtime.services.storage.failWrites(index => index === failingIndex);

      if (!attemptWrite(() => runAction(runtime, testCase))) {
        expect(readStoredData(runtime)).toEqual(initialData);
        runAction(restartRuntime(runtime), testCase);
      }

      expect(readStoredData(runtime)).toEqual(expectedData);
    }
  },
);

test.each(UNDO_FAULT_CASES.map(addActionName))(
  'undoing %s restores the data when any write fails once',
  (_, testCase) => {
    const initialValues = createInitialValues(testCase);
    const reference = launchWithValues(initialValues);
    const initialData = readStoredData(reference);
    const writeIndexes = listWriteIndexes(
      reference,
      runAction(reference, testCase).undo,
    );
    expect(writeIndexes).not.toEqual([]);

    for (const failingIndex of writeIndexes) {
      const runtime = launchWithValues(initialValues);
      const { undo } = runAction(runtime, testCase);
      runtime.services.storage.failWrites(index => index === failingIndex);

      if (!attemptWrite(undo)) {
        undo();
      }
      runtime.stores.drafts.flushDrafts();

      expect(readStoredData(runtime)).toEqual(initialData);
    }
  },
);
