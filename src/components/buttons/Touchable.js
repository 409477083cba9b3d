import {Pressable, StyleSheet} from 'react-native';

/**
 * The base of every control: a role, and pressed and disabled states. Place
 * touchables side by side; screen readers cannot reach a nested one.
 */
const Touchable = ({isDisabled = false, style, ...props}) => (
  <Pressable
    role="button"
    disabled={isDisabled}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ]}
    {...props}
  />
);
export default Touchable;

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});
