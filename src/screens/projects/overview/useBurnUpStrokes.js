import {useTheme} from '@theme';

/** Returns the line styles that the chart and its legend share. */
export const useBurnUpStrokes = () => {
  const {chartColors, colors} = useTheme();
  return {
    done: {color: colors.accent, width: 2.5},
    all: {color: chartColors.grey, width: 2, dashArray: [4, 4]},
  };
};
