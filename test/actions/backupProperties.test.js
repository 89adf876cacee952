import * as fc from 'fast-check';
import { serializeBackup } from '../../src/actions/exportActions';
import { deleteAllData } from '../../src/actions/storageActions';
import { BackupError } from '../../src/domain/backup/BackupError';
import { describeRestoreError } from '../../src/screens/settings/restoreText';
import { mutatedTextArbitrary } from '../support/backupMutations';
import {
  collectRecords,
  exportBackup,
  readRecords,
  restoreText,
} from '../support/backups';
import { buildTask } from '../support/builders';
import {
  collectionsArbitrary,
  settingsArbitrary,
} from '../support/recordArbitraries';
import { createTestRuntime, restartRuntime } from '../support/runtime';

const SEED = 20270302;

test('export, delete all and restore return equal data', async () => {
  const property = fc.asyncProperty(
    collectionsArbitrary,
    settingsArbitrary,
    async (collections, settings) => {
      const runtime = createTestRuntime({ ...collections, settings });
      const { text } = await serializeBackup(runtime);
      await deleteAllData(runtime);

      await restoreText(runtime, Buffer.from(text, 'utf8').toString());

      const restartedRuntime = restartRuntime(runtime);
      expect(readRecords(restartedRuntime)).toEqual(
        collectRecords(name => collections[name]),
      );
      expect(restartedRuntime.stores.settings.getState()).toMatchObject(
        settings,
      );
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

test('a mutated backup that is refused has a cause and changes nothing', async () => {
  const property = fc.asyncProperty(mutatedTextArbitrary, async text => {
    const runtime = createTestRuntime({ tasks: [buildTask()] });
    const storedValues = runtime.services.storage.dumpValues();

    const error = await restoreText(runtime, text).catch(reason => reason);

    fc.pre(error !== undefined);
    expect(error).toBeInstanceOf(BackupError);
    expect(describeRestoreError(error)).not.toMatch(/undefined|NaN/);
    expect(runtime.services.storage.dumpValues()).toEqual(storedValues);
  });

  await fc.assert(property, { seed: SEED, numRuns: 500 });
});

test('a mutated backup that is restored exports the same records again', async () => {
  const property = fc.asyncProperty(mutatedTextArbitrary, async text => {
    const runtime = createTestRuntime();

    const error = await restoreText(runtime, text).catch(reason => reason);

    fc.pre(error === undefined);
    const backup = await exportBackup(runtime);
    expect(collectRecords(name => backup[name])).toEqual(readRecords(runtime));
  });

  await fc.assert(property, { seed: SEED, numRuns: 150 });
});
