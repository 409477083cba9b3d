import {useAdapters} from '@hooks/useAdapters';
import {useDateFormatter} from '@hooks/useDateFormatter';
import PickerSheet from './PickerSheet';

/** A `PickerSheet` for a YYYY-MM-DD `value`, with an optional `minimumDate`. */
const DateSheet = ({value, minimumDate, ...props}) => {
  const {DatePicker} = useAdapters();
  const {today} = useDateFormatter();
  const preferredDate = value || today;
  return (
    <PickerSheet
      picker={DatePicker}
      value={
        minimumDate && preferredDate < minimumDate ? minimumDate : preferredDate
      }
      minimumDate={minimumDate}
      {...props}
    />
  );
};
export default DateSheet;
