import { useContext, useEffect, useState } from 'react';
import { SheetRegistryContext } from '../../context/SheetRegistryContext';
import { useCloseRoute } from '../../hooks/useCloseRoute';

/** Renders the component that `useSheet` registered under `route.params.sheetId`. */
const SheetRoute = ({ route }) => {
  const { sheetId } = route.params;
  const sheetRegistry = useContext(SheetRegistryContext);
  const [{ Component, props }] = useState(() => sheetRegistry.get(sheetId));
  const closeRoute = useCloseRoute();

  useEffect(() => {
    sheetRegistry.delete(sheetId);
  }, [sheetRegistry, sheetId]);

  return <Component {...props} onClose={closeRoute} />;
};

export default SheetRoute;
