import {render} from '@testing-library/react-native';
import NativePicker from 'react-native-date-picker';
import {DatePicker, TimePicker} from './pickers';

jest.mock('react-native-date-picker', () => jest.fn(() => null));

const renderPicker = element => {
  render(element);
  return NativePicker.mock.lastCall[0];
};

test('DatePicker shows the calendar date in the timezone of the phone', () => {
  const props = renderPicker(
    <DatePicker value="2027-03-12" minimumDate="2027-03-10" />,
  );

  expect(props).toMatchObject({
    mode: 'date',
    date: new Date(2027, 2, 12, 12),
    minimumDate: new Date(2027, 2, 10),
  });
});

test.each([0, 23])('DatePicker reports the local date at hour %i', hour => {
  const onChange = jest.fn();
  const props = renderPicker(
    <DatePicker value="2027-03-12" onChange={onChange} />,
  );

  props.onDateChange(new Date(2027, 2, 13, hour));

  expect(onChange).toHaveBeenCalledWith('2027-03-13');
});

test('TimePicker reports the time that it shows', () => {
  const onChange = jest.fn();
  const props = renderPicker(<TimePicker value="18:05" onChange={onChange} />);

  props.onDateChange(props.date);

  expect([props.mode, props.date.getHours()]).toEqual(['time', 18]);
  expect(onChange).toHaveBeenCalledWith('18:05');
});

test('a picker follows the language and theme of the app', () => {
  const props = renderPicker(
    <TimePicker value="09:00" locale="zh" colorScheme="dark" />,
  );

  expect(props).toMatchObject({locale: 'zh-CN', theme: 'dark'});
});
