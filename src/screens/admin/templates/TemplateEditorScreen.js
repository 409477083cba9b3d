import {useTranslation} from 'react-i18next';
import QueryFallbackScreen from '@components/layout/QueryFallbackScreen';
import {useTemplate} from '@screens/approvals/useTemplate';
import {buildPresetValues} from './presets';
import TemplateForm from './TemplateForm';
import {buildTemplateValues} from './templateFormValues';

/** Edits the template `templateId`, or starts a new one from `presetName`. */
const TemplateEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const {templateId, presetName} = route.params;
  const query = useTemplate(templateId, {});

  if (!templateId) {
    return (
      <TemplateForm
        title={t('templates.newTemplate')}
        initialValues={buildPresetValues(presetName)}
      />
    );
  }
  const title = t('templates.editTemplate');
  return query.data ? (
    <TemplateForm
      title={title}
      templateId={templateId}
      initialValues={buildTemplateValues(query.data)}
    />
  ) : (
    <QueryFallbackScreen title={title} leading="close" query={query} />
  );
};
export default TemplateEditorScreen;
