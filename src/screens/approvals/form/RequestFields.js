import {useTranslation} from 'react-i18next';
import AttachmentField from '@components/attachments/AttachmentField';
import TextField from '@components/inputs/TextField';
import {MAX_ATTACHMENT_COUNT} from '@utils/attachments';
import DateRangeField from './DateRangeField';
import NumberField from './NumberField';

/**
 * The inputs of a template's fields. `values` and `errors` are by field key.
 * @param {{template: import('@api/generated/schema').TemplateResponse}} props
 */
const RequestFields = ({template, values, errors = {}, onChange}) => {
  const {t} = useTranslation();
  const attachmentCount = template.fields
    .filter(({type}) => type === 'attachment')
    .flatMap(({key}) => values[key]).length;

  return template.fields.map(({key, label, type, required}) => {
    const labelDetail = required ? undefined : t('common.optional');
    const props = {
      label,
      value: values[key],
      error: errors[key],
      onChange: value => onChange?.(key, value),
    };
    switch (type) {
      case 'number':
        return <NumberField key={key} labelDetail={labelDetail} {...props} />;
      case 'dateRange':
        return (
          <DateRangeField
            key={key}
            labelDetail={labelDetail}
            isClearable={!required}
            showsWorkdays={template.isLeave && required}
            {...props}
          />
        );
      case 'attachment':
        return (
          <AttachmentField
            key={key}
            isOptional={!required}
            maxCount={
              MAX_ATTACHMENT_COUNT - attachmentCount + values[key].length
            }
            {...props}
          />
        );
      default:
        return (
          <TextField
            key={key}
            multiline
            placeholder={t('approvals.form.textPlaceholder')}
            labelDetail={labelDetail}
            {...props}
          />
        );
    }
  });
};
export default RequestFields;
