import { createHistoryData } from '../../dev/scenarios/createHistoryData';
import { COLLECTION_DEFINITIONS } from '../../src/stores/collectionDefinitions';

// The benchmark and `scenario=large` store these records without validation.
test('every generated record equals the output of its schema', () => {
  const data = createHistoryData(Date.now(), {
    dayCount: 365,
    openTaskCount: 300,
  });
  const collectionNames = Object.keys(data).filter(name => name !== 'settings');

  expect(collectionNames).toHaveLength(13);
  for (const name of collectionNames) {
    const { schema } = COLLECTION_DEFINITIONS[name];
    expect(data[name]).toStrictEqual(schema.array().parse(data[name]));
  }
});
