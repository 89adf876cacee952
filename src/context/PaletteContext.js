import { createContext, useContext } from 'react';

export const PaletteContext = createContext(null);

/** Returns `{ colorScheme, colors, shadows }` for styles that cannot be classes. */
export function usePalette() {
  return useContext(PaletteContext);
}
