import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 760;

/** True on a short phone, where smaller figures keep the map and the controls in view. */
export function useCompactLayout(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
