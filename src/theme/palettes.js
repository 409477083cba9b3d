/** Colours that are the same in both themes. */
const FIXED_COLORS = {
  primary: '#006EC2',
  primaryDark: '#004A8F',
  danger: '#BE2A22',
  onFill: '#FFFFFF',
  onFillMuted: '#E6F1FA',
  onFillSuccess: '#8FE3B8',
  onFillAccent: '#8FCBFA',
  onFillDanger: '#FFB4AE',
  backdrop: 'rgba(4, 11, 17, 0.55)',
  mediaBackground: '#040B11',
  transparent: 'transparent',
};

/**
 * A colour variant is a text colour in `colors` and the background in `tints`
 * that has the same name. Each pair has a contrast of at least 5:1.
 */
export const LIGHT_PALETTE = {
  colors: {
    ...FIXED_COLORS,
    background: '#F5F6FA',
    surface: '#FFFFFF',
    toast: '#1F2430',
    border: '#E3E3ED',
    text: '#1F2430',
    textMuted: '#5E6573',
    accent: '#006EC2',
    blue: '#0064B1',
    green: '#0A7440',
    amber: '#9A5400',
    red: '#BE2A22',
    violet: '#6244C5',
    grey: '#555C6A',
  },
  tints: {
    blue: '#E4F1FB',
    green: '#E1F6EB',
    amber: '#FFF1DB',
    red: '#FDE9E7',
    violet: '#EFEBFD',
    grey: '#ECEEF3',
  },
};

export const DARK_PALETTE = {
  colors: {
    ...FIXED_COLORS,
    background: '#040B11',
    surface: '#0D1B2A',
    toast: '#2A3D57',
    border: '#22334A',
    text: '#EBEBF0',
    textMuted: '#A0AAB8',
    accent: '#5DB2F5',
    blue: '#7CC1F8',
    green: '#5FD89B',
    amber: '#F7B955',
    red: '#FF9189',
    violet: '#BBA9FA',
    grey: '#B4BDCA',
  },
  tints: {
    blue: '#0F2F4B',
    green: '#0E3326',
    amber: '#3A2A0E',
    red: '#421B1B',
    violet: '#292350',
    grey: '#1B2A3C',
  },
};

/** Saturated fills for chart segments, by colour variant. Never for text. */
export const CHART_COLORS = {
  blue: '#3D97E8',
  green: '#1FAE66',
  amber: '#F2A033',
  red: '#E8544E',
  violet: '#8A6CEB',
  grey: '#9AA2B1',
};
