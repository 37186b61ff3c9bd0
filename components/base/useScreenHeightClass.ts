import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;
const MIN_TALL_HEIGHT = 830;

export function useScreenHeightClass(): 'short' | 'regular' | 'tall' {
  const { height } = useWindowDimensions();
  if (height < MIN_REGULAR_HEIGHT) return 'short';
  return height < MIN_TALL_HEIGHT ? 'regular' : 'tall';
}
