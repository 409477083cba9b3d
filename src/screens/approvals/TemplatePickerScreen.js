import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {templatesApi} from '@api/templatesApi';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';
import QueryList from '@components/lists/QueryList';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {ROUTES} from '@navigation/routeNames';
import {drafts} from '@offline/drafts';
import {getDraftId} from './form/requestFormValues';
import TemplateCard from './TemplateCard';

const TemplatePickerScreen = ({navigation}) => {
  const {t} = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const storedDrafts = useSelector(drafts.selectEntries);
  const query = usePagedQuery(templatesApi.endpoints.listTemplates, {
    active: true,
  });

  const renderTemplate = ({item: template}) => (
    <TemplateCard
      template={template}
      hasDraft={storedDrafts.some(({id}) => id === getDraftId(template))}
      onPress={() =>
        navigation.navigate(ROUTES.newRequest, {templateId: template.id})
      }
    />
  );

  return (
    <Screen header={<Header title={t('approvals.newRequest')} />}>
      <QueryList
        hasSeparateCards
        query={query}
        renderItem={renderTemplate}
        emptyState={{
          icon: Workflow,
          title: t('templates.empty.title'),
          message: t(
            isAdmin ? 'templates.empty.message' : 'templates.empty.askAdmin',
          ),
          action: isAdmin && {
            label: t('templates.empty.setUp'),
            icon: Plus,
            onPress: () => navigation.navigate(ROUTES.templates),
          },
        }}
      />
    </Screen>
  );
};
export default TemplatePickerScreen;
