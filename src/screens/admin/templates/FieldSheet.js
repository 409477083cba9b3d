import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Hash from 'lucide-react-native/icons/hash';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Type from 'lucide-react-native/icons/type';
import {useTranslation} from 'react-i18next';
import Chip from '@components/buttons/Chip';
import ChipGroup from '@components/buttons/ChipGroup';
import Card from '@components/cards/Card';
import Field from '@components/inputs/Field';
import SwitchRow from '@components/inputs/SwitchRow';
import TextField from '@components/inputs/TextField';
import FormSheet from '@components/sheets/FormSheet';
import {FIELD_SCHEMA} from './templateValues';

export const FIELD_TYPE_ICONS = {
  text: Type,
  number: Hash,
  dateRange: CalendarRange,
  attachment: Paperclip,
};

/** @param {{field: import('@api/generated/schema').TemplateField}} props */
const FieldSheet = ({field, onChange, onClose}) => {
  const {t} = useTranslation();

  const renderInputs = form => (
    <>
      <TextField
        label={t('templates.field.label')}
        placeholder={t('templates.field.labelPlaceholder')}
        {...form.bindField('label')}
      />
      <Field label={t('templates.field.type')}>
        <ChipGroup>
          {Object.entries(FIELD_TYPE_ICONS).map(([type, icon]) => (
            <Chip
              key={type}
              icon={icon}
              label={t(`templates.fieldTypes.${type}`)}
              isSelected={type === form.values.type}
              onPress={() => form.setValue('type', type)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Card isPadded={false}>
        <SwitchRow
          title={t('templates.field.required')}
          value={form.values.required}
          onChange={required => form.setValue('required', required)}
        />
      </Card>
    </>
  );

  return (
    <FormSheet
      title={t(
        field.label ? 'templates.field.editTitle' : 'templates.field.newTitle',
      )}
      initialValues={field}
      schema={FIELD_SCHEMA}
      submitLabel={t('common.done')}
      needsConnection={false}
      onSubmit={values => onChange(values)}
      onClose={onClose}>
      {renderInputs}
    </FormSheet>
  );
};
export default FieldSheet;
