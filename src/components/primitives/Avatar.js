import {StyleSheet, View} from 'react-native';
import {getColorVariant, useTheme} from '@theme';
import {getInitials} from '@utils/text';
import AppText from './AppText';

/** A circle with up to three characters, on the tint of a colour `variant`. */
export const Monogram = ({text, variant, size}) => {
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

/**
 * Decorative: the user's name belongs in the text or label beside it.
 * @param {{user: import('@api/generated/schema').UserSummary, size?: number}} props
 */
const Avatar = ({user, size = 32}) => (
  <Monogram
    text={getInitials(user.name)}
    variant={user.active === false ? 'grey' : getColorVariant(user.id)}
    size={size}
  />
);
export default Avatar;

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center'},
});
