import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {departmentsApi} from '@api/departmentsApi';
import TextField from '@components/inputs/TextField';
import FormSheet from '@components/sheets/FormSheet';
import {MAX_NAME_LENGTH} from '@constants/limits';
import {useToast} from '@hooks/useToast';
import {buildTextSchema} from '@utils/validation';

const SCHEMA = object({
  name: buildTextSchema({
    maxLength: MAX_NAME_LENGTH,
    requiredKey: 'departments.nameRequired',
  }),
});

/**
 * Renames `department`, or creates one when it is undefined.
 * @param {{department?: import('@api/generated/schema').DepartmentResponse}} props
 */
const DepartmentFormSheet = ({department, onClose}) => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const [createDepartment] =
    departmentsApi.endpoints.createDepartment.useMutation();
  const [renameDepartment] =
    departmentsApi.endpoints.renameDepartment.useMutation();
  const saveDepartment = department ? renameDepartment : createDepartment;

  return (
    <FormSheet
      title={t(department ? 'departments.rename' : 'departments.create')}
      initialValues={{name: department?.name ?? ''}}
      schema={SCHEMA}
      onSubmit={({name}, {recordId}) =>
        saveDepartment({id: department?.id ?? recordId, name}).unwrap()
      }
      onSuccess={() => showToast(t('departments.saved'))}
      onClose={onClose}>
      {form => (
        <TextField
          autoFocus
          label={t('departments.name')}
          placeholder={t('departments.namePlaceholder')}
          counterLimit={MAX_NAME_LENGTH}
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
          {...form.bindField('name')}
        />
      )}
    </FormSheet>
  );
};
export default DepartmentFormSheet;
