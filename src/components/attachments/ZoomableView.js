import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/**
 * Pinch or double-tap to zoom, and drag to pan. Without zoom, a horizontal drag
 * calls `onSwipe` with 1 (leftwards) or -1 (rightwards).
 */
const ZoomableView = ({onSwipe, children}) => {
  const {width, height} = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const animateIntoBounds = targetScale => {
    'worklet';
    const maxX = ((targetScale - 1) * width) / 2;
    const maxY = ((targetScale - 1) * height) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxX, maxX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxY, maxY)));
  };

  const pinch = Gesture.Pinch()
    .onChange(event => {
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    })
    .onEnd(() => animateIntoBounds(scale.get()));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(event => {
      offsetX.set(offsetX.get() + event.changeX);
      if (scale.get() > 1) {
        offsetY.set(offsetY.get() + event.changeY);
      }
    })
    .onEnd(({translationX}) => {
      animateIntoBounds(scale.get());
      if (scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE)
    .onEnd(() => animateIntoBounds(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  const animatedTransform = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, animatedTransform]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};
export default ZoomableView;

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  content: {flex: 1},
});
