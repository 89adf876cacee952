import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useReducer, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { SEARCHED_COLLECTION_NAMES } from '../../selectors/searchSelectors';
import { startSearch } from './startSearch';

const FIRST_PAGE_SIZE = 50;
const INITIAL_SEARCH = { query: '', results: [], progress: 1 };

/** A repeated search replaces the list only when it ends, to keep the scroll position. */
function applySearchUpdate(search, update) {
  const isRepeat = search.query === update.query && search.progress === 1;
  return isRepeat && update.progress < 1 ? search : update;
}

/** Searches while the screen is focused, and again whenever a searched collection changes. */
export function useSearch() {
  const { stores } = useRuntime();
  const [request, setRequest] = useState({
    query: '',
    minCount: FIRST_PAGE_SIZE,
  });
  const [search, updateSearch] = useReducer(applySearchUpdate, INITIAL_SEARCH);

  useFocusEffect(
    useCallback(
      () => startSearch(stores, request, updateSearch),
      [stores, request],
    ),
  );

  useEffect(() => {
    const repeatSearch = () => setRequest(current => ({ ...current }));
    const unsubscribeFunctions = SEARCHED_COLLECTION_NAMES.map(name =>
      stores[name].subscribe(repeatSearch),
    );
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [stores]);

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
