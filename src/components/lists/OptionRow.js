import Check from 'lucide-react-native/icons/check';
import SelectionMark from '@components/inputs/SelectionMark';
import Icon from '@components/primitives/Icon';
import ListRow from './ListRow';

/** A `ListRow` that is a radio button, or a checkbox when `isMultiple`. */
const OptionRow = ({isSelected, isMultiple = false, ...rowProps}) => {
  const radioMark = isSelected && <Icon icon={Check} color="accent" />;
  return (
    <ListRow
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      titleColor={isSelected && !isMultiple ? 'accent' : 'text'}
      trailing={
        isMultiple ? <SelectionMark isSelected={isSelected} /> : radioMark
      }
      hasChevron={false}
      {...rowProps}
    />
  );
};
export default OptionRow;
