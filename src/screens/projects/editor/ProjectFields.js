import {useTranslation} from 'react-i18next';
import DueDateField from '@components/inputs/DueDateField';
import TextField from '@components/inputs/TextField';
import ProjectNameField from './ProjectNameField';

const PRESET_DAY_COUNTS = [30, 90];

/** The fields that creating and editing a project have in common. */
const ProjectFields = ({form, autoFocus}) => {
  const {t} = useTranslation();
  return (
    <>
      <ProjectNameField autoFocus={autoFocus} {...form.bindField('name')} />
      <TextField
        multiline
        label={t('projects.fields.description')}
        placeholder={t('projects.editor.descriptionPlaceholder')}
        {...form.bindField('description')}
      />
      <DueDateField
        presets={PRESET_DAY_COUNTS.map(dayCount => ({
          dayCount,
          label: t('projects.editor.inDays', {count: dayCount}),
        }))}
        {...form.bindField('dueDate')}
      />
    </>
  );
};
export default ProjectFields;
