import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Touchable from '@components/buttons/Touchable';
import Icon from '@components/primitives/Icon';
import {STATUS_ICONS} from '@constants/tasks';

const NEXT_STATUSES = {todo: 'doing', doing: 'done', done: 'todo'};
const PULSE_TIMING = {duration: 120};

/** The status icon of a row. With `onChange`, a tap selects the next status. */
const TaskStatusButton = ({title, status, onChange}) => {
  const {t} = useTranslation();
  const scale = useSharedValue(1);
  const animatedScale = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  const icon = <Icon size={24} {...STATUS_ICONS[status]} />;

  if (!onChange) {
    return (
      <View
        accessible
        role="img"
        aria-label={t(`tasks.statuses.${status}`)}
        style={[styles.button, styles.readOnly]}>
        {icon}
      </View>
    );
  }
  const advanceStatus = () => {
    scale.set(
      withSequence(withTiming(1.25, PULSE_TIMING), withTiming(1, PULSE_TIMING)),
    );
    onChange(NEXT_STATUSES[status]);
  };
  return (
    <Touchable
      aria-label={t(`tasks.advanceFrom.${status}`, {title})}
      onPress={advanceStatus}
      style={styles.button}>
      <Animated.View style={animatedScale}>{icon}</Animated.View>
    </Touchable>
  );
};
export default TaskStatusButton;

const styles = StyleSheet.create({
  button: {width: 50, alignItems: 'center', justifyContent: 'center'},
  readOnly: {opacity: 0.55},
});
