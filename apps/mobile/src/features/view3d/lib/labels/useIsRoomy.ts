import { useWindowDimensions } from 'react-native';

const ROOMY_SIDE = 600;

/** A tablet, which has room for fuller labels. A phone on its side does not. */
export function useIsRoomy(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= ROOMY_SIDE;
}
