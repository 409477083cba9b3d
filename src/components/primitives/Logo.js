import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '@theme';

const LOGO_SIZE = 72;
const STROKE = {
  fill: 'none',
  strokeWidth: 5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

/** The shapes of assets/logo.svg. */
const Logo = () => {
  const {colors} = useTheme();
  return (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={colors.primary} />
      <Path
        d="M16 48V24a8 8 0 0 1 8-8h16a8 8 0 0 1 8 8v24"
        stroke={colors.onFill}
        {...STROKE}
      />
      <Path d="m25 35 5 5 9-11" stroke={colors.onFillSuccess} {...STROKE} />
    </Svg>
  );
};
export default Logo;
