import {StyleSheet, View} from 'react-native';
import {useTheme} from '@theme';
import Icon from './Icon';

/** A round icon on the tint of a colour `variant`. */
const IconTile = ({icon, variant = 'blue', size = 32}) => {
  const {tints} = useTheme();
  const shape = {width: size, height: size, borderRadius: size / 2};
  return (
    <View style={[styles.tile, shape, {backgroundColor: tints[variant]}]}>
      <Icon icon={icon} size={Math.round(size * 0.52)} color={variant} />
    </View>
  );
};
export default IconTile;

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
