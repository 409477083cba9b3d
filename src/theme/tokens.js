export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {badge: 6, control: 12, card: 14, sheet: 24, round: 999};

export const sizes = {
  touchTarget: 44,
  control: 48,
  header: 52,
  tabBar: 56,
  floatingButton: 56,
  /** A toast's distance from the home bar; it clears a tab bar or a footer. */
  toastOffset: 80,
};

// An explicit weight also applies to the system font that draws Chinese text.
const SEMIBOLD = {fontFamily: 'Poppins', fontWeight: '600'};
const MEDIUM = {fontFamily: 'Poppins', fontWeight: '500'};
const REGULAR = {fontFamily: 'Nunito', fontWeight: '400'};

export const typography = {
  display: {...SEMIBOLD, fontSize: 28, lineHeight: 34},
  title: {...SEMIBOLD, fontSize: 20, lineHeight: 28},
  heading: {...SEMIBOLD, fontSize: 16, lineHeight: 24},
  button: {...SEMIBOLD, fontSize: 15, lineHeight: 22},
  label: {...MEDIUM, fontSize: 14, lineHeight: 20},
  smallLabel: {...MEDIUM, fontSize: 13, lineHeight: 18},
  badge: {...MEDIUM, fontSize: 12, lineHeight: 16},
  body: {...REGULAR, fontSize: 15, lineHeight: 22},
  caption: {...REGULAR, fontSize: 13, lineHeight: 18},
  // No lineHeight: iOS misaligns a single-line TextInput that has one.
  input: {...REGULAR, fontSize: 15},
};

export const shadows = {
  raised: '0 1px 3px rgba(4, 11, 17, 0.16)',
  floating: '0 6px 14px rgba(0, 110, 194, 0.35)',
};
