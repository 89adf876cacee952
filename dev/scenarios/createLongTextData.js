import { MAX_TITLE_LENGTH } from '../../src/constants/limits';
import { createSampleData } from './createSampleData';

const FILLER_TEXT =
  ' and then remember the Donaudampfschifffahrtsgesellschaftskapitän form, the spare keys and everything else';

const PADDED_LENGTHS = {
  tasks: { title: MAX_TITLE_LENGTH, notes: 1200 },
  habits: { name: MAX_TITLE_LENGTH },
  routines: { name: MAX_TITLE_LENGTH },
  routineSteps: { text: MAX_TITLE_LENGTH },
  medications: { name: MAX_TITLE_LENGTH, dosage: 60 },
  moodEntries: { note: 600 },
  brainDumpItems: { text: 1200 },
  journalEntries: { body: 4000 },
};

/** Returns the sample data with each text field padded to a length that stresses the layout. */
export function createLongTextData(nowMs) {
  const data = createSampleData(nowMs);
  for (const [collectionName, lengths] of Object.entries(PADDED_LENGTHS)) {
    for (const record of data[collectionName]) {
      for (const [field, length] of Object.entries(lengths)) {
        record[field] = (record[field] ?? 'Note').padEnd(length, FILLER_TEXT);
      }
    }
  }
  return data;
}
