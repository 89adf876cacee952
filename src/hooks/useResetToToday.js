import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../constants/routes';

/** Returns a function that remounts the tabs on Today, so no screen keeps state about replaced data. */
export function useResetToToday() {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.reset({ routes: [{ name: ROUTES.tabs }] }),
    [navigation],
  );
}
