const RECORDS_PER_BATCH = 1000;

function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Returns `reportProgress(progress, recordCount)` for a long loop to await after
 * each step. Once per batch of records it calls `onProgress(progress)`, with
 * `progress` from 0 to 1, and yields so that the UI can render.
 */
export function createProgressReporter(onProgress) {
  let batchSize = 0;
  return async (progress, recordCount) => {
    batchSize += recordCount;
    if (batchSize >= RECORDS_PER_BATCH) {
      batchSize = 0;
      onProgress?.(progress);
      await yieldToEventLoop();
    }
  };
}
