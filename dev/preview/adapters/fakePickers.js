import moment from 'moment';
import PickerWheel, {PickerFrame} from './PickerWheel';

const YEAR_RANGE = 20;

const DATE_UNITS = {en: ['day', 'month', 'year'], zh: ['year', 'month', 'day']};

const DATE_FORMATTERS = {
  en: {
    year: String,
    month: month => moment.localeData('en').months()[month - 1],
    day: String,
  },
  zh: {
    year: year => `${year}年`,
    month: month => `${month}月`,
    day: day => `${day}日`,
  },
};

const padNumber = number => String(number).padStart(2, '0');

const countDays = ({year, month}) => moment([year, month - 1]).daysInMonth();

const formatDate = ({year, month, day}) =>
  [year, month, Math.min(day, countDays({year, month}))]
    .map(padNumber)
    .join('-');

/** @param {import('@adapters/contract').DatePickerProps} props */
export const FakeDatePicker = ({
  value,
  onChange,
  minimumDate,
  locale,
  colorScheme,
}) => {
  const [year, month, day] = value.split('-').map(Number);
  const parts = {year, month, day};
  const ranges = {
    year: {minimum: year - YEAR_RANGE, maximum: year + YEAR_RANGE},
    month: {minimum: 1, maximum: 12},
    day: {minimum: 1, maximum: countDays(parts)},
  };

  const changePart = (unit, number) => {
    const date = formatDate({...parts, [unit]: number});
    onChange(minimumDate && date < minimumDate ? minimumDate : date);
  };

  return (
    <PickerFrame colorScheme={colorScheme}>
      {DATE_UNITS[locale].map(unit => (
        <PickerWheel
          key={unit}
          name={unit}
          value={parts[unit]}
          formatValue={DATE_FORMATTERS[locale][unit]}
          onChange={number => changePart(unit, number)}
          {...ranges[unit]}
        />
      ))}
    </PickerFrame>
  );
};

const TIME_WHEELS = [
  {name: 'hour', maximum: 23},
  {name: 'minute', maximum: 59},
];

/** @param {import('@adapters/contract').PickerProps} props */
export const FakeTimePicker = ({value, onChange, colorScheme}) => {
  const parts = value.split(':');
  return (
    <PickerFrame colorScheme={colorScheme}>
      {TIME_WHEELS.map((wheel, index) => (
        <PickerWheel
          key={wheel.name}
          value={Number(parts[index])}
          minimum={0}
          formatValue={padNumber}
          onChange={number =>
            onChange(parts.with(index, padNumber(number)).join(':'))
          }
          {...wheel}
        />
      ))}
    </PickerFrame>
  );
};
