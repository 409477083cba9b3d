import {StyleSheet, View} from 'react-native';
import AppText from '@components/primitives/AppText';

/** @param {{statistics: {label: string, value: number, color?: string}[]}} props */
const StatisticsRow = ({statistics}) => (
  <View style={styles.row}>
    {statistics.map(({label, value, color}) => (
      <View
        key={label}
        accessible
        aria-label={`${label} ${value}`}
        style={styles.column}>
        <AppText variant="title" color={color} numberOfLines={1}>
          {value}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {label}
        </AppText>
      </View>
    ))}
  </View>
);
export default StatisticsRow;

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  column: {flexGrow: 1, flexShrink: 1, alignItems: 'center'},
});
