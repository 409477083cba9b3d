import {useTranslation} from 'react-i18next';
import SelectField from '@components/inputs/SelectField';
import AvatarStack from '@components/primitives/AvatarStack';
import PeoplePickerSheet from '@components/sheets/PeoplePickerSheet';
import {useSheet} from '@hooks/useSheet';

/** @param {{value: import('@api/generated/schema').UserSummary[]}} props */
const CcField = ({value, error, onChange}) => {
  const {t} = useTranslation();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const label = t('templates.editor.cc');
  return (
    <>
      <SelectField
        label={label}
        labelDetail={t('common.optional')}
        hint={t('templates.editor.ccHint')}
        error={error}
        placeholder={t('templates.editor.ccPlaceholder')}
        leading={value.length > 0 && <AvatarStack users={value} />}
        text={value.map(({name}) => name).join(t('common.listSeparator'))}
        onPress={() => openSheet('people')}
      />
      {sheetName === 'people' && (
        <PeoplePickerSheet
          isMultiple
          title={label}
          value={value}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
export default CcField;
