import {useEffect, useRef} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

/**
 * Fades a row in again when the `value` of its record changes. A recycled row,
 * whose `recordId` changes as well, does not fade.
 */
const FadeOnChange = ({recordId, value, style, children}) => {
  const opacity = useSharedValue(1);
  const animatedOpacity = useAnimatedStyle(() => ({opacity: opacity.get()}));
  const previousProps = useRef({recordId, value});

  useEffect(() => {
    const previous = previousProps.current;
    previousProps.current = {recordId, value};
    if (previous.recordId === recordId && previous.value !== value) {
      opacity.set(withSequence(withTiming(0, {duration: 0}), withTiming(1)));
    }
  }, [opacity, recordId, value]);

  return (
    <Animated.View style={[style, animatedOpacity]}>{children}</Animated.View>
  );
};
export default FadeOnChange;
