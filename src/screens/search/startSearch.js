import { parseSearchTerms } from '../../domain/textSearch';
import { searchByMonth } from '../../selectors/searchSelectors';

const DEBOUNCE_MS = 150;

/**
 * Searches one month per timer task until `minCount` results are found, calling
 * `onUpdate({ query, results, progress })`. Returns a function that cancels it.
 */
export function startSearch(stores, { query, minCount }, onUpdate) {
  const steps = searchByMonth(stores, parseSearchTerms(query));
  let timeoutId = setTimeout(searchNextMonth, DEBOUNCE_MS);

  function searchNextMonth() {
    const step = steps.next().value ?? { results: [], progress: 1 };
    const progress = step.results.length >= minCount ? 1 : step.progress;
    onUpdate({ query, results: step.results, progress });
    if (progress < 1) {
      timeoutId = setTimeout(searchNextMonth, 0);
    }
  }

  return () => clearTimeout(timeoutId);
}
