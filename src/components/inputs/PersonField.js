import Avatar from '@components/primitives/Avatar';
import PeoplePickerSheet from '@components/sheets/PeoplePickerSheet';
import {useSheet} from '@hooks/useSheet';
import SelectField from './SelectField';

/**
 * Picks a `{id, name}` value from `people`, or else from all active staff.
 * @param {{people?: import('@api/generated/schema').UserSummary[]}} props
 */
const PersonField = ({
  label,
  people,
  excludedIds,
  value,
  onChange,
  ...fieldProps
}) => {
  const {sheetName, openSheet, closeSheet} = useSheet();
  return (
    <>
      <SelectField
        label={label}
        text={value?.name}
        leading={value && <Avatar user={value} size={24} />}
        onPress={() => openSheet('people')}
        {...fieldProps}
      />
      {sheetName === 'people' && (
        <PeoplePickerSheet
          title={label}
          people={people}
          excludedIds={excludedIds}
          value={value}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
export default PersonField;
