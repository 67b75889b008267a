import { useWindowDimensions } from 'react-native';

const MIN_WIDTH = 350;

/** Whether a stepper leaves too little room beside it for a name or a button's text. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_WIDTH * fontScale;
}
