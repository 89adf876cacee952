import { useState } from 'react';
import { useSelector } from './useSelector';

const PAGE_SIZE = 30;

/**
 * Runs `selector(stores, minCount, ...parameters)`, which returns `{ records, hasMore }`,
 * and adds `loadMore` to its result.
 */
export function usePagedSelector(selector, ...parameters) {
  const [minCount, setMinCount] = useState(PAGE_SIZE);
  const page = useSelector(selector, minCount, ...parameters);

  function loadMore() {
    if (page.hasMore) {
      setMinCount(page.records.length + PAGE_SIZE);
    }
  }

  return { ...page, loadMore };
}
