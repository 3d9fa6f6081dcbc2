import { createContext, useContext } from 'react';
import { COLORS } from './tokens';

export const ColorsContext = createContext(COLORS.light);

export function useColors() {
  return useContext(ColorsContext);
}
