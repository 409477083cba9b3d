import {StyleSheet} from 'react-native';
import {useTheme} from '@theme';

/** `icon` is a Lucide component; `color` is a key of the theme's colours. */
const Icon = ({icon: LucideIcon, size = 20, color = 'text'}) => {
  const {colors} = useTheme();
  return (
    <LucideIcon
      size={size}
      color={colors[color]}
      strokeWidth={1.8}
      style={styles.icon}
    />
  );
};
export default Icon;

const styles = StyleSheet.create({icon: {flexShrink: 0}});
