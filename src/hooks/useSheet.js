import {
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { Keyboard } from 'react-native';
import { ROUTES } from '../constants/routes';
import { SheetRegistryContext } from '../context/SheetRegistryContext';
import { createId } from '../utils/ids';

/**
 * Returns `openSheet(Component, props)`. The component receives `props` as they
 * were at that call, plus `onClose`, and renders a `SheetPanel`.
 */
export function useSheet() {
  const navigation = useNavigation();
  const rootNavigation = useContext(NavigationContainerRefContext);
  const sheetRegistry = useContext(SheetRegistryContext);

  return useCallback(
    (Component, props) => {
      // A double tap must not open the sheet twice.
      const currentRoute = rootNavigation.getCurrentRoute();
      if (currentRoute.name === ROUTES.sheet && !navigation.isFocused()) {
        return;
      }
      const sheetId = createId();
      sheetRegistry.set(sheetId, { Component, props });
      Keyboard.dismiss();
      navigation.push(ROUTES.sheet, { sheetId });
    },
    [navigation, rootNavigation, sheetRegistry],
  );
}
