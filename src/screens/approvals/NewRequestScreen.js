import {useTranslation} from 'react-i18next';
import {requestsApi} from '@api/requestsApi';
import QueryFallbackScreen from '@components/layout/QueryFallbackScreen';
import {useCachedQuery} from '@hooks/useCachedQuery';
import RequestForm from './form/RequestForm';
import {useTemplate} from './useTemplate';

/** `sourceRequestId` names an earlier request whose values prefill the form. */
const NewRequestScreen = ({route}) => {
  const {t} = useTranslation();
  const {templateId, sourceRequestId} = route.params;
  const templateQuery = useTemplate(templateId, {active: true});
  const sourceQuery = useCachedQuery(
    requestsApi.endpoints.getRequest,
    sourceRequestId,
    {
      skip: !sourceRequestId,
    },
  );
  const template = templateQuery.data;

  if (!template || (sourceRequestId && !sourceQuery.data)) {
    return (
      <QueryFallbackScreen
        title={t('approvals.newRequest')}
        leading="close"
        query={template ? sourceQuery : templateQuery}
      />
    );
  }
  // An edit of the template's fields remounts the form, which restores its draft.
  return (
    <RequestForm
      key={JSON.stringify(template.fields)}
      template={template}
      sourceRequest={sourceQuery.data}
    />
  );
};
export default NewRequestScreen;
