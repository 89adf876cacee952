import { useNavigation } from '@react-navigation/native';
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
  const sheetRegistry = useContext(SheetRegistryContext);

  return useCallback(
    (Component, props) => {
      // After the first tap of a double tap, the sheet has the focus.
      if (!navigation.isFocused()) {
        return;
      }
      const sheetId = createId();
      sheetRegistry.set(sheetId, { Component, props });
      Keyboard.dismiss();
      navigation.push(ROUTES.sheet, { sheetId });
    },
    [navigation, sheetRegistry],
  );
}
