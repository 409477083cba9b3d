import {View} from 'react-native';
import Chip from '@components/buttons/Chip';
import ChipGroup from '@components/buttons/ChipGroup';
import TextField from '@components/inputs/TextField';
import {formatDecimal, getAmbiguousReadings} from '../decimals';

/** A decimal input. With an error, it offers both readings of an ambiguous comma. */
const NumberField = ({value, error, onChange, ...fieldProps}) => {
  const readings = error ? getAmbiguousReadings(value) : [];
  return (
    <View>
      <TextField
        inputMode="decimal"
        placeholder="0.00"
        value={value}
        error={error}
        onChange={onChange}
        {...fieldProps}
      />
      {readings.length > 0 && (
        <ChipGroup>
          {readings.map(reading => (
            <Chip
              key={reading}
              label={formatDecimal(reading)}
              onPress={() => onChange(reading)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
};
export default NumberField;
