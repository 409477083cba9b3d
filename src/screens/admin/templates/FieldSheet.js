import {useTranslation} from 'react-i18next';
import Card from '@components/cards/Card';
import SegmentedField from '@components/inputs/SegmentedField';
import SwitchRow from '@components/inputs/SwitchRow';
import TextField from '@components/inputs/TextField';
import FormSheet from '@components/sheets/FormSheet';
import {FIELD_TYPES} from '@screens/approvals/form/requestFormValues';
import {buildOptions} from '@utils/options';
import {FIELD_SCHEMA} from './templateFormValues';

/** @param {{field: import('@api/generated/schema').TemplateField}} props */
const FieldSheet = ({field, onChange, onClose}) => {
  const {t} = useTranslation();
  const typeOptions = buildOptions(
    t,
    Object.keys(FIELD_TYPES),
    'templates.fieldTypes',
  );

  const renderInputs = form => (
    <>
      <TextField
        label={t('templates.field.label')}
        placeholder={t('templates.field.labelPlaceholder')}
        {...form.bindField('label')}
      />
      <SegmentedField
        label={t('templates.field.type')}
        options={typeOptions}
        {...form.bindField('type')}
      />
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
