import {useTranslation} from 'react-i18next';
import Card from '@components/cards/Card';
import Field from '@components/inputs/Field';
import SegmentedControl from '@components/inputs/SegmentedControl';
import SwitchRow from '@components/inputs/SwitchRow';
import TextField from '@components/inputs/TextField';
import FormSheet from '@components/sheets/FormSheet';
import {FIELD_TYPES} from '@screens/approvals/form/requestValues';
import {FIELD_SCHEMA} from './templateValues';

/** @param {{field: import('@api/generated/schema').TemplateField}} props */
const FieldSheet = ({field, onChange, onClose}) => {
  const {t} = useTranslation();
  const typeOptions = Object.keys(FIELD_TYPES).map(type => ({
    value: type,
    label: t(`templates.fieldTypes.${type}`),
  }));

  const renderInputs = form => (
    <>
      <TextField
        label={t('templates.field.label')}
        placeholder={t('templates.field.labelPlaceholder')}
        {...form.bindField('label')}
      />
      <Field label={t('templates.field.type')}>
        <SegmentedControl
          label={t('templates.field.type')}
          options={typeOptions}
          {...form.bindField('type')}
        />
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
