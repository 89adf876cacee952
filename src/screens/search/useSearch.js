import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { parseSearchTerms } from '../../domain/textSearch';
import { searchByMonth } from '../../selectors/searchSelectors';

const DEBOUNCE_MS = 150;
const FIRST_PAGE_SIZE = 50;
const INITIAL_SEARCH = { query: '', results: [], progress: 1 };

/**
 * Searches one month per timer task until `minCount` results are found, calling
 * `onUpdate({ query, results, progress })`. Returns a function that cancels it.
 */
function startSearch(stores, { query, minCount }, onUpdate) {
  const terms = parseSearchTerms(query);
  const months = terms.length > 0 ? searchByMonth(stores, terms) : [].values();
  let results = [];
  let timeoutId = setTimeout(searchNextMonth, DEBOUNCE_MS);

  function searchNextMonth() {
    const month = months.next().value ?? { results: [], progress: 1 };
    results = results.concat(month.results);
    const progress = results.length >= minCount ? 1 : month.progress;
    onUpdate({ query, results, progress });
    if (progress < 1) {
      timeoutId = setTimeout(searchNextMonth, 0);
    }
  }

  return () => clearTimeout(timeoutId);
}

/** Runs the search again whenever the screen regains focus, as a result may have been edited. */
export function useSearch() {
  const { stores } = useRuntime();
  const [request, setRequest] = useState({
    query: '',
    minCount: FIRST_PAGE_SIZE,
  });
  const [search, setSearch] = useState(INITIAL_SEARCH);

  useFocusEffect(
    useCallback(
      () =>
        startSearch(stores, request, update =>
          setSearch(current => {
            // A repeated search replaces the list only when it ends, to keep the scroll position.
            const isRepeat =
              current.query === update.query && current.progress === 1;
            return isRepeat && update.progress < 1 ? current : update;
          }),
        ),
      [stores, request],
    ),
  );

  function loadMore() {
    if (search.results.length >= request.minCount) {
      setRequest({ ...request, minCount: search.results.length * 2 });
    }
  }

  return {
    query: request.query,
    setQuery: query => setRequest({ query, minCount: FIRST_PAGE_SIZE }),
    searchedQuery: search.query,
    results: search.results,
    progress: search.progress,
    loadMore,
  };
}
