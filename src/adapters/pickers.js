import moment from 'moment';
import {StyleSheet} from 'react-native';
import NativePicker from 'react-native-date-picker';

// Both locales use the 24-hour clock, as the rest of the app does.
const PICKER_LOCALES = {en: 'en-GB', zh: 'zh-CN'};

// Any date without a daylight saving transition serves the time picker.
const REFERENCE_DATE = '2024-01-15';

/** Parses and formats in the phone's timezone, so the timezone cancels out. */
const InlinePicker = ({
  localTime,
  format,
  onChange,
  locale,
  colorScheme,
  ...props
}) => (
  <NativePicker
    {...props}
    date={moment(localTime).toDate()}
    onDateChange={date => onChange(moment(date).format(format))}
    locale={PICKER_LOCALES[locale]}
    is24hourSource="locale"
    theme={colorScheme}
    style={styles.picker}
  />
);

/** @param {import('./contract').DatePickerProps} props */
export const DatePicker = ({value, minimumDate, ...props}) => (
  <InlinePicker
    {...props}
    mode="date"
    format="YYYY-MM-DD"
    localTime={`${value}T12:00`}
    minimumDate={minimumDate ? moment(minimumDate).toDate() : undefined}
  />
);

/** @param {import('./contract').PickerProps} props */
export const TimePicker = ({value, ...props}) => (
  <InlinePicker
    {...props}
    mode="time"
    format="HH:mm"
    localTime={`${REFERENCE_DATE}T${value}`}
  />
);

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
