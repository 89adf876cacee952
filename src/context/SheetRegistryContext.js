import { createContext } from 'react';

/**
 * A Map from sheet id to `{ Component, props }`. Route params must be
 * serializable, so a sheet route carries only the id.
 */
export const SheetRegistryContext = createContext(null);
