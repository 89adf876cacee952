import { SETTINGS_KEY } from '../../src/constants/storageKeys';
import { COLLECTION_DEFINITIONS } from '../../src/stores/collectionDefinitions';
import { createDatabase } from '../../src/stores/createDatabase';
import {
  splitIntoPartitions,
  writePartition,
} from '../../src/stores/partitionWriter';
import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { createLongTextData } from './createLongTextData';
import { createSampleData } from './createSampleData';

const SCENARIO_FACTORIES = {
  empty: () => ({}),
  sample: createSampleData,
  longText: createLongTextData,
};

function parseCollections(collections) {
  return Object.fromEntries(
    Object.entries(collections).map(([name, values]) => [
      name,
      COLLECTION_DEFINITIONS[name].schema.array().parse(values),
    ]),
  );
}

/** Returns an in-memory storage that holds the scenario `name`, as after onboarding. */
export function createScenarioStorage(name) {
  if (!(name in SCENARIO_FACTORIES)) {
    throw new Error(
      `Unknown scenario "${name}"; expected one of: ${Object.keys(SCENARIO_FACTORIES).join(', ')}`,
    );
  }
  const { settings, ...collections } = SCENARIO_FACTORIES[name](Date.now());
  const storage = createFakeStorage();
  const database = createDatabase(storage);
  database.writeText(
    SETTINGS_KEY,
    JSON.stringify({ ...settings, onboarded: true }),
  );
  splitIntoPartitions(
    parseCollections(collections),
    COLLECTION_DEFINITIONS,
  ).forEach(partition => writePartition(database, partition));
  return storage;
}
