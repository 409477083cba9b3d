import {useRef} from 'react';
import OptionRow from '@components/lists/OptionRow';
import Sheet from './Sheet';

/**
 * One choice out of a short list. `onChange` runs after the sheet has closed.
 * @param {{options: {value: *, label: string, description?: string, leading?: React.ReactNode}[]}} props
 */
const OptionSheet = ({title, options, value, onChange, onClose}) => {
  const sheetRef = useRef(null);
  return (
    <Sheet ref={sheetRef} title={title} layout="rows" onClose={onClose}>
      {options.map(option => (
        <OptionRow
          key={String(option.value)}
          leading={option.leading}
          title={option.label}
          subtitle={option.description}
          isSelected={option.value === value}
          onPress={() =>
            sheetRef.current.closeSheet(() => onChange(option.value))
          }
        />
      ))}
    </Sheet>
  );
};
export default OptionSheet;
