import {useAdapters} from '@hooks/useAdapters';
import PickerSheet from './PickerSheet';

/** A `PickerSheet` for an HH:mm `value`. */
const TimeSheet = props => {
  const {TimePicker} = useAdapters();
  return <PickerSheet picker={TimePicker} {...props} />;
};
export default TimeSheet;
