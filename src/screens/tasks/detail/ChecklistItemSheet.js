import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import TextField from '@components/inputs/TextField';
import FormSheet from '@components/sheets/FormSheet';
import {MAX_NAME_LENGTH} from '@constants/limits';
import {buildTextSchema} from '@utils/validation';

const SCHEMA = object({
  text: buildTextSchema({
    maxLength: MAX_NAME_LENGTH,
    requiredKey: 'tasks.checklist.textRequired',
  }),
});

/** @param {{item: import('@api/generated/schema').ChecklistItem}} props */
const ChecklistItemSheet = ({item, onSubmit, onClose}) => {
  const {t} = useTranslation();
  return (
    <FormSheet
      title={t('tasks.checklist.editItem')}
      initialValues={{text: item.text}}
      schema={SCHEMA}
      onSubmit={onSubmit}
      onClose={onClose}>
      {form => (
        <TextField
          label={t('tasks.checklist.item')}
          counterLimit={MAX_NAME_LENGTH}
          onSubmitEditing={form.submitForm}
          {...form.bindField('text')}
        />
      )}
    </FormSheet>
  );
};
export default ChecklistItemSheet;
