import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import SyncBanners from '@components/feedback/SyncBanners';
import {useTheme} from '@theme';

/**
 * The frame of every screen. `header` is a `Header` and `footer` a `Footer`;
 * `background` is a key of the theme's colours.
 */
const Screen = ({
  header,
  footer,
  background = 'background',
  hasSyncBanners = true,
  children,
}) => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, {backgroundColor: colors[background]}]}>
      {header ?? <View style={{height: insets.top}} />}
      {hasSyncBanners && <SyncBanners />}
      <View style={styles.fill}>{children}</View>
      {footer}
    </View>
  );
};
export default Screen;

const styles = StyleSheet.create({fill: {flex: 1}});
