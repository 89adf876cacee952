import { useNavigationState } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { ROUTES } from '../../constants/routes';
import { SheetRegistryContext } from '../../context/SheetRegistryContext';
import { useCloseRoute } from '../../hooks/useCloseRoute';

/** Renders the component that `useSheet` registered under `route.params.sheetId`. */
const SheetRoute = ({ route }) => {
  const { sheetId } = route.params;
  const sheetRegistry = useContext(SheetRegistryContext);
  const [{ Component, props }] = useState(() => sheetRegistry.get(sheetId));
  const closeRoute = useCloseRoute();
  const isBelowScreen = useNavigationState(
    ({ routes, index }) => routes[index].name !== ROUTES.sheet,
  );

  useEffect(() => {
    sheetRegistry.delete(sheetId);
  }, [sheetRegistry, sheetId]);

  // A toast action or a notification can push a screen, which this modal would cover on iOS.
  useEffect(() => {
    if (isBelowScreen) {
      closeRoute();
    }
  }, [isBelowScreen, closeRoute]);

  return <Component {...props} onClose={closeRoute} />;
};

export default SheetRoute;
