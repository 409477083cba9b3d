import {CHART_COLORS, DARK_PALETTE, LIGHT_PALETTE} from './palettes';
import {radii, shadows, sizes, spacing, typography} from './tokens';

const buildTheme = (colorScheme, palette) => ({
  colorScheme,
  ...palette,
  chartColors: CHART_COLORS,
  radii,
  shadows,
  sizes,
  spacing,
  typography,
});

export const THEMES = {
  light: buildTheme('light', LIGHT_PALETTE),
  dark: buildTheme('dark', DARK_PALETTE),
};
