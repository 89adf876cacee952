import { SETTINGS_KEY } from '../../src/constants/storageKeys';
import { COLLECTION_DEFINITIONS } from '../../src/stores/collectionDefinitions';
import { createDatabase } from '../../src/stores/createDatabase';
import { groupBy } from '../../src/utils/arrays';
import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { createLongTextData } from './createLongTextData';
import { createSampleData } from './createSampleData';

const SCENARIO_FACTORIES = {
  empty: () => ({}),
  sample: createSampleData,
  longText: createLongTextData,
};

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
  for (const [collectionName, values] of Object.entries(collections)) {
    const { schema, getPartitionKey } = COLLECTION_DEFINITIONS[collectionName];
    const records = values.map(value => schema.parse(value));
    groupBy(records, getPartitionKey).forEach((partition, key) =>
      database.writeText(`${collectionName}/${key}`, JSON.stringify(partition)),
    );
  }
  return storage;
}
