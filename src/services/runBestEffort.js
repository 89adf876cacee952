/**
 * Runs `operation` for a caller that cannot act on its failure. A throw or a
 * rejection is logged under `operationName`; the returned promise never rejects.
 */
export async function runBestEffort(operationName, operation) {
  try {
    await operation();
  } catch (error) {
    console.warn(`${operationName} failed`, error);
  }
}
