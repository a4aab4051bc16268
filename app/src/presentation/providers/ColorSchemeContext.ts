import { createContext, useContext } from 'react';

/** The root component holds the one subscription to the system, so all views change together. */
export const IsDarkSchemeContext = createContext(false);

export function useIsDarkScheme(): boolean {
  return useContext(IsDarkSchemeContext);
}
