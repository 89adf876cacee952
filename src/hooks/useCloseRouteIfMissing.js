import { useEffect } from 'react';
import { useCloseRoute } from './useCloseRoute';

/** Closes the calling screen or sheet once `record` is null or undefined. */
export function useCloseRouteIfMissing(record) {
  const closeRoute = useCloseRoute();

  useEffect(() => {
    if (!record) {
      closeRoute();
    }
  }, [record, closeRoute]);
}
