import {useTheme} from '@theme';

/** Returns the line styles that the chart and its legend share. */
export const useBurnUpStrokes = () => {
  const {chartColors, colors} = useTheme();
  return {
    done: {color: colors.accent, thickness: 2.5},
    all: {color: chartColors.grey, thickness: 2, strokeDashArray: [4, 4]},
  };
};
