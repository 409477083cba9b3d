import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import EmptyState from '@components/feedback/EmptyState';
import Header from '@components/layout/Header';
import ScrollContent from '@components/layout/ScrollContent';
import TabbedScreen from '@components/layout/TabbedScreen';
import {useSearch} from '@hooks/useSearch';
import ProjectList from '@screens/projects/list/ProjectList';
import SearchSummary from './SearchSummary';
import TaskMatches from './TaskMatches';

const SearchScreen = ({navigation}) => {
  const {t} = useTranslation();
  const search = useSearch();
  const [activeTab, setActiveTab] = useState('all');

  const introduction = (
    <ScrollContent contentStyle={styles.introduction}>
      <EmptyState
        isCompact
        icon={Search}
        title={t('search.intro.title')}
        message={t('search.intro.message')}
      />
    </ScrollContent>
  );
  const resultsByTab = {
    all: <SearchSummary searchQuery={search.query} onShowAll={setActiveTab} />,
    projects: <ProjectList filters={{query: search.query}} />,
    tasks: <TaskMatches searchQuery={search.query} />,
  };

  return (
    <TabbedScreen
      header={
        <Header
          search={{
            ...search,
            isActive: true,
            closeSearch: () => navigation.goBack(),
          }}
          searchPlaceholder={t('search.placeholder')}
          hasBorder={false}
        />
      }
      tabs={[
        {key: 'all', label: t('common.all')},
        {key: 'projects', label: t('projects.title')},
        {key: 'tasks', label: t('tabs.tasks')},
      ]}
      activeKey={activeTab}
      onChange={setActiveTab}
      renderTab={tab => (search.query ? resultsByTab[tab] : introduction)}
      isSwipeEnabled={false}
    />
  );
};
export default SearchScreen;

// Centred on the screen, the text would be behind the keyboard.
const styles = StyleSheet.create({introduction: {flexGrow: 0}});
