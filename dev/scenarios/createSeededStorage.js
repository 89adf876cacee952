import { SETTINGS_KEY } from '../../src/constants/storageKeys';
import { COLLECTION_DEFINITIONS } from '../../src/stores/collectionDefinitions';
import { createDatabase } from '../../src/stores/createDatabase';
import {
  splitIntoPartitions,
  writePartition,
} from '../../src/stores/partitionWriter';
import { createFakeStorage } from '../../test/fakes/createFakeStorage';

/** Returns an in-memory storage that holds `settings` and complete records, as after onboarding. */
export function createSeededStorage(
  { settings, ...collections },
  collectionDefinitions = COLLECTION_DEFINITIONS,
) {
  const storage = createFakeStorage();
  const database = createDatabase(storage);
  database.writeText(
    SETTINGS_KEY,
    JSON.stringify({ ...settings, onboarded: true }),
  );
  splitIntoPartitions(collections, collectionDefinitions).forEach(partition =>
    writePartition(database, partition),
  );
  return storage;
}
