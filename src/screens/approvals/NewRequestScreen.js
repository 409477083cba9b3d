import {useTranslation} from 'react-i18next';
import {requestsApi} from '@api/requestsApi';
import Header from '@components/layout/Header';
import QueryContent from '@components/layout/QueryContent';
import Screen from '@components/layout/Screen';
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
      <Screen
        header={<Header title={t('approvals.newRequest')} leading="close" />}>
        <QueryContent query={template ? sourceQuery : templateQuery} />
      </Screen>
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
