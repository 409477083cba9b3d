import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {accountApi} from '@api/accountApi';
import TextField from '@components/inputs/TextField';
import FormSheet from '@components/sheets/FormSheet';
import {useToast} from '@hooks/useToast';
import {USER_NAME_SCHEMA} from '@utils/accountValidation';

const SCHEMA = object({name: USER_NAME_SCHEMA});

const NameSheet = ({name, onClose}) => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const [updateMe] = accountApi.endpoints.updateMe.useMutation();
  return (
    <FormSheet
      title={t('profile.editName')}
      initialValues={{name}}
      schema={SCHEMA}
      onSubmit={values => updateMe(values).unwrap()}
      onSuccess={() => showToast(t('common.saved'))}
      onClose={onClose}>
      {form => (
        <TextField
          autoFocus
          label={t('profile.yourName')}
          hint={t('profile.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
          {...form.bindField('name')}
        />
      )}
    </FormSheet>
  );
};
export default NameSheet;
