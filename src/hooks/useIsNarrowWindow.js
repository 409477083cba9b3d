import {useWindowDimensions} from 'react-native';

const DEFAULT_MIN_WIDTH = 360;

/** Whether the window's width divided by its `fontScale` is below `minWidth`. */
export const useIsNarrowWindow = (minWidth = DEFAULT_MIN_WIDTH) => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < minWidth;
};
