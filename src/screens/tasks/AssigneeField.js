import {useTranslation} from 'react-i18next';
import SelectField from '@components/inputs/SelectField';
import Avatar from '@components/primitives/Avatar';
import PeoplePickerSheet from '@components/sheets/PeoplePickerSheet';
import {useSheet} from '@hooks/useSheet';

/** Picks a `{id, name}` value from `people`, or else from all active staff. */
const AssigneeField = ({people, value, onChange, ...fieldProps}) => {
  const {t} = useTranslation();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const label = t('tasks.fields.assignee');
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
          value={value}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
export default AssigneeField;
