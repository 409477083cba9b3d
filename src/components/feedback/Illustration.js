import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Rect} from 'react-native-svg';
import Icon from '@components/primitives/Icon';
import {useTheme} from '@theme';

/** The SVG graphic of an empty or blocked state, with `icon` as its emblem. */
const Illustration = ({icon, variant = 'blue'}) => {
  const {colors, tints} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={168} height={148}>
        <Circle cx={84} cy={72} r={70} fill={tints[variant]} />
        <G transform="rotate(-5 84 70)">
          <Rect
            x={26}
            y={33}
            width={118}
            height={75}
            rx={12}
            fill={colors.surface}
            stroke={colors.border}
          />
          <Rect x={42} y={50} width={70} height={8} rx={4} fill={tints.grey} />
          <Rect x={42} y={68} width={85} height={8} rx={4} fill={tints.grey} />
          <Rect x={42} y={86} width={50} height={8} rx={4} fill={tints.grey} />
        </G>
        <Circle cx={136} cy={114} r={30} fill={colors.background} />
        <Circle cx={136} cy={114} r={26} fill={colors[variant]} />
      </Svg>
      <View style={styles.emblem}>
        <Icon icon={icon} size={24} color="surface" />
      </View>
    </View>
  );
};
export default Illustration;

const styles = StyleSheet.create({
  emblem: {position: 'absolute', left: 124, top: 102},
});
