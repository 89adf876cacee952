import { createRandom } from '../../dev/scenarios/createRandom';
import { createScenarioStorage } from '../../dev/scenarios/createScenarioStorage';
import { createRuntime } from '../../src/createRuntime';
import { BACKUP_COLLECTION_NAMES } from '../../src/domain/backup/backupFormat';
import { StorageWriteError } from '../../src/stores/StorageWriteError';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { restartRuntime } from '../support/runtime';
import { findSampleRecords, WRITE_FAULT_CASES } from './writeFaultCases';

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
    ...BACKUP_COLLECTION_NAMES.map(name => stores[name].getAll()),
  ];
}

/** Returns whether the action reported success. Every call generates the same ids. */
function attemptAction(runtime, action, getParameters) {
  const random = createRandom(1);
  jest
    .spyOn(Math, 'random')
    .mockImplementation(() => random.nextInteger(0, 15) / 16);
  const records = findSampleRecords(runtime.stores);
  try {
    action(runtime, ...(getParameters?.(records, runtime.stores) ?? []));
    return true;
  } catch (error) {
    if (error instanceof StorageWriteError) {
      return false;
    }
    throw error;
  }
}

function createInitialValues(prepare) {
  const storage = createScenarioStorage('sample');
  prepare?.(createRuntime(createFakeServices({ storage })));
  return storage.dumpValues();
}

test.each(WRITE_FAULT_CASES.map(testCase => [testCase[0].name, testCase]))(
  '%s applies exactly once when any of its writes fails',
  (_, [action, getParameters, prepare]) => {
    const initialValues = createInitialValues(prepare);
    const reference = launchWithValues(initialValues);
    const initialData = readStoredData(reference);
    const countWrite = jest.fn();
    reference.services.storage.failWrites(countWrite);
    attemptAction(reference, action, getParameters);
    const expectedData = readStoredData(reference);
    expect(expectedData).not.toEqual(initialData);

    for (const [failingIndex] of countWrite.mock.calls) {
      const runtime = launchWithValues(initialValues);
      runtime.services.storage.failWrites(index => index === failingIndex);

      if (!attemptAction(runtime, action, getParameters)) {
        expect(readStoredData(runtime)).toEqual(initialData);
        attemptAction(restartRuntime(runtime), action, getParameters);
      }

      expect(readStoredData(runtime)).toEqual(expectedData);
    }
  },
);
