import {Switch} from 'react-native';
import ListRow from '@components/lists/ListRow';
import {useTheme} from '@theme';

/** A `ListRow` with the platform's switch. */
const SwitchRow = ({value, onChange, accessibleName, ...rowProps}) => {
  const {chartColors, colors} = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Switch does not convert `aria-label` to its native prop.
          accessibilityLabel={accessibleName ?? rowProps.title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.onFill}
          trackColor={{false: chartColors.grey, true: colors.primary}}
        />
      }
    />
  );
};
export default SwitchRow;
