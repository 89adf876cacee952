import { COLLECTION_DEFINITIONS } from '../../src/stores/collectionDefinitions';
import { createHistoryData, TEN_YEARS_IN_DAYS } from './createHistoryData';
import { createLongTextData } from './createLongTextData';
import { createSampleData } from './createSampleData';
import { createSeededStorage } from './createSeededStorage';

function applySchemaDefaults({ settings, ...collections }) {
  const entries = Object.entries(collections).map(([name, values]) => [
    name,
    COLLECTION_DEFINITIONS[name].schema.array().parse(values),
  ]);
  return { settings, ...Object.fromEntries(entries) };
}

const SCENARIO_FACTORIES = {
  empty: () => ({}),
  sample: nowMs => applySchemaDefaults(createSampleData(nowMs)),
  longText: nowMs => applySchemaDefaults(createLongTextData(nowMs)),
  large: nowMs =>
    createHistoryData(nowMs, {
      dayCount: TEN_YEARS_IN_DAYS,
      openTaskCount: 1000,
      hasUnbrokenStreak: true,
    }),
};

export function createScenarioStorage(name) {
  if (!(name in SCENARIO_FACTORIES)) {
    throw new Error(
      `Unknown scenario "${name}"; expected one of: ${Object.keys(SCENARIO_FACTORIES).join(', ')}`,
    );
  }
  return createSeededStorage(SCENARIO_FACTORIES[name](Date.now()));
}
