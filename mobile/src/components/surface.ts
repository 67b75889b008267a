import { createContext, use } from 'react';

/** The colour behind a component. */
export const SurfaceContext = createContext<'background' | 'surface' | 'raised'>('background');

/** The fill that contrasts with the parent: `surface` on a screen, `raised` on a card or sheet. */
export function useFillColor(): 'surface' | 'raised' {
  return use(SurfaceContext) === 'surface' ? 'raised' : 'surface';
}
