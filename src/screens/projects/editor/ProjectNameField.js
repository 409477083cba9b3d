import {useTranslation} from 'react-i18next';
import TextField from '@components/inputs/TextField';
import {MAX_NAME_LENGTH} from '@constants/limits';

const ProjectNameField = props => {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('projects.fields.name')}
      placeholder={t('projects.editor.namePlaceholder')}
      counterLimit={MAX_NAME_LENGTH}
      enterKeyHint="done"
      {...props}
    />
  );
};
export default ProjectNameField;
