export {getColorVariant} from './colorVariants';
export {ThemeContext, useTheme, useThemedStyles} from './ThemeContext';
export {THEMES} from './themes';
