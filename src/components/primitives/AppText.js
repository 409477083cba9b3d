import {Text} from 'react-native';
import {useTheme} from '@theme';

/** `variant` is a key of the theme's typography; `color`, of its colours. */
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  'aria-live': liveRegion,
  style,
  ...props
}) => {
  const {colors, typography} = useTheme();
  return (
    <Text
      // Text does not convert `aria-live` to its native prop.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
};
export default AppText;
