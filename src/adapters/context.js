import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** @returns {ReturnType<typeof import('.').createNativeAdapters>} */
export function useAdapters() {
  return useContext(AdaptersContext);
}
