import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {templatesApi} from '@api/templatesApi';
import FloatingButton from '@components/buttons/FloatingButton';
import IconButton from '@components/buttons/IconButton';
import Header from '@components/layout/Header';
import TabbedScreen from '@components/layout/TabbedScreen';
import QueryList from '@components/lists/QueryList';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {useSheet} from '@hooks/useSheet';
import {ROUTES} from '@navigation/routeNames';
import RequestList from '@screens/approvals/RequestList';
import TemplateCard from '@screens/approvals/TemplateCard';
import PresetSheet from './PresetSheet';
import TemplateMenuSheets from './TemplateMenuSheets';

const TemplatesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const [activeTab, setActiveTab] = useState('templates');
  const query = usePagedQuery(templatesApi.endpoints.listTemplates, {});
  const {data: counts} = useCachedQuery(
    templatesApi.endpoints.getTemplateCounts,
  );
  const tabs = [
    {key: 'templates', badgeCount: counts?.blockedTemplateCount},
    {key: 'allPending'},
    {key: 'blocked', badgeCount: counts?.blockedRequestCount},
  ].map(tab => ({...tab, label: t(`templates.tabs.${tab.key}`)}));

  const openEditor = params =>
    navigation.navigate(ROUTES.templateEditor, params);
  const openPresets = () => sheet.openSheet('presets');

  const renderTemplate = ({item: template}) => (
    <TemplateCard
      template={template}
      menuButton={
        <IconButton
          icon={Ellipsis}
          color="textMuted"
          label={t('templates.menu.open', {name: template.name})}
          onPress={() => sheet.openSheet('menu', template)}
        />
      }
      onPress={() => openEditor({templateId: template.id})}
    />
  );

  const templateList = (
    <QueryList
      hasSeparateCards
      hasFloatingButton
      query={query}
      renderItem={renderTemplate}
      emptyState={{
        icon: Workflow,
        title: t('templates.empty.title'),
        message: t('templates.empty.message'),
        action: {
          label: t('templates.empty.action'),
          icon: Plus,
          onPress: openPresets,
        },
      }}
    />
  );

  return (
    <TabbedScreen
      header={<Header title={t('templates.title')} hasBorder={false} />}
      tabs={tabs}
      activeKey={activeTab}
      onChange={setActiveTab}
      renderTab={key =>
        key === 'templates' ? templateList : <RequestList segment={key} />
      }>
      {activeTab === 'templates' && query.items?.length > 0 && (
        <FloatingButton
          label={t('templates.newTemplate')}
          onPress={openPresets}
        />
      )}
      {sheet.sheetName === 'presets' && (
        <PresetSheet
          onChange={presetName => openEditor({presetName})}
          onClose={sheet.closeSheet}
        />
      )}
      <TemplateMenuSheets
        sheet={sheet}
        onEdit={templateId => openEditor({templateId})}
      />
    </TabbedScreen>
  );
};
export default TemplatesScreen;
