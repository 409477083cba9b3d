import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import TextField from '@components/inputs/TextField';
import {MAX_COMMENT_LENGTH} from '@constants/limits';
import {buildTextSchema} from '@utils/validation';

export const buildRemarkSchema = ({isRequired}) =>
  object({
    remark: buildTextSchema({
      maxLength: MAX_COMMENT_LENGTH,
      requiredKey: isRequired ? 'errors.remark_required' : undefined,
    }),
  });

const RemarkField = ({form, isRequired}) => {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('attendance.remark.label')}
      labelDetail={
        isRequired ? t('attendance.remark.required') : t('common.optional')
      }
      placeholder={
        isRequired
          ? t('attendance.remark.outsidePlaceholder')
          : t('attendance.remark.placeholder')
      }
      enterKeyHint="done"
      {...form.bindField('remark')}
    />
  );
};
export default RemarkField;
