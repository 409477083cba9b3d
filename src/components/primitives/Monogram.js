import {StyleSheet, View} from 'react-native';
import {useTheme} from '@theme';
import AppText from './AppText';

/** A circle with up to three characters, on the tint of a colour `variant`. */
const Monogram = ({text, variant, size}) => {
  const {tints} = useTheme();
  const shape = {width: size, height: size, borderRadius: size / 2};
  const fontSize = Math.round(size * (text.length > 2 ? 0.3 : 0.36));
  return (
    <View
      aria-hidden
      style={[styles.circle, shape, {backgroundColor: tints[variant]}]}>
      <AppText
        variant="heading"
        color={variant}
        allowFontScaling={false}
        style={{fontSize, lineHeight: Math.round(fontSize * 1.5)}}>
        {text}
      </AppText>
    </View>
  );
};
export default Monogram;

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center'},
});
