import Archive from 'lucide-react-native/icons/archive';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '@components/buttons/IconButton';
import Header from '@components/layout/Header';
import TabbedScreen from '@components/layout/TabbedScreen';
import OptionSheet from '@components/sheets/OptionSheet';
import {useSearch} from '@hooks/useSearch';
import {useSheet} from '@hooks/useSheet';
import {buildOptions} from '@utils/options';
import {useCreateProjectAction} from '../useCreateProjectAction';
import ProjectList from './ProjectList';

const STATUSES = ['active', 'archived'];
const SORT_KEYS = ['recent', 'dueDate', 'name'];

const ProjectsScreen = () => {
  const {t} = useTranslation();
  const search = useSearch();
  const createAction = useCreateProjectAction();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const [activeStatus, setActiveStatus] = useState('active');
  const [sort, setSort] = useState('recent');

  const emptyStates = {
    active: {
      icon: createAction ? FolderPlus : Folder,
      title: t('projects.empty.title'),
      message: createAction
        ? t('projects.empty.message')
        : t('projects.empty.employeeMessage'),
      action: createAction,
    },
    archived: {
      icon: Archive,
      title: t('projects.emptyArchive.title'),
      message: t('projects.emptyArchive.message'),
    },
  };

  return (
    <TabbedScreen
      header={
        <Header
          title={t('projects.title')}
          search={search}
          searchPlaceholder={t('projects.search')}
          hasBorder={false}
          actions={
            <IconButton
              icon={ArrowUpDown}
              label={t('common.sort')}
              onPress={() => openSheet('sort')}
            />
          }
        />
      }
      tabs={STATUSES.map(key => ({key, label: t(`projects.statuses.${key}`)}))}
      activeKey={activeStatus}
      onChange={setActiveStatus}
      renderTab={status => (
        <ProjectList
          filters={{status, sort, query: search.query}}
          emptyState={emptyStates[status]}
        />
      )}>
      {sheetName === 'sort' && (
        <OptionSheet
          title={t('common.sort')}
          options={buildOptions(t, SORT_KEYS, 'projects.sort')}
          value={sort}
          onChange={setSort}
          onClose={closeSheet}
        />
      )}
    </TabbedScreen>
  );
};
export default ProjectsScreen;
