import { shallow } from 'zustand/vanilla/shallow';

/** Records which store values a selector reads, so that it reruns only when one changes. */
export function createReadTracker() {
  let activeReads = null;

  /** Returns `readValue()` and records it as a dependency of the running selector. */
  function trackRead(readValue) {
    const value = readValue();
    activeReads?.push({ readValue, value });
    return value;
  }

  function runWithTracking(runSelector) {
    const outerReads = activeReads;
    const reads = [];
    activeReads = reads;
    try {
      return { result: runSelector(), reads };
    } finally {
      activeReads = outerReads;
    }
  }

  /**
   * Returns a function that gives the cached result of `runSelector` until a value
   * that it read changes. A shallowly equal result keeps its previous identity.
   */
  function memoizeSelector(runSelector) {
    let reads = null;
    let result;
    return () => {
      if (!reads || reads.some(read => read.readValue() !== read.value)) {
        const run = runWithTracking(runSelector);
        reads = run.reads;
        result = shallow(result, run.result) ? result : run.result;
      }
      return result;
    };
  }

  return { trackRead, memoizeSelector };
}
