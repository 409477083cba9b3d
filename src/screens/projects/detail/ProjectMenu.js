import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {getProjectExportPath} from '@api/projectsApi';
import IconButton from '@components/buttons/IconButton';
import MenuSheet from '@components/sheets/MenuSheet';
import {useShareDownload} from '@hooks/useShareDownload';
import {useSheet} from '@hooks/useSheet';
import {ROUTES} from '@navigation/routeNames';
import ArchiveProjectSheet from './ArchiveProjectSheet';
import {useArchiveActions} from './useArchiveActions';

/**
 * The header's menu button with the sheets that it opens.
 * @param {{project: import('@api/generated/schema').ProjectResponse}} props
 */
const ProjectMenu = ({project, onDelete}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const {shareDownload, isDownloading} = useShareDownload();
  const {unarchiveProject} = useArchiveActions(project.id);
  const isAllowed = action => project.allowedActions.includes(action);
  const openScreen = name => navigation.navigate(name, {projectId: project.id});

  const items = [
    isAllowed('edit') && {
      label: t('projects.editor.editTitle'),
      icon: Pencil,
      onPress: () => openScreen(ROUTES.projectEditor),
    },
    isAllowed('duplicate') && {
      label: t('projects.duplicate.title'),
      icon: Copy,
      onPress: () => openScreen(ROUTES.duplicateProject),
    },
    {
      label: t('projects.export'),
      icon: FileSpreadsheet,
      onPress: () =>
        shareDownload({
          path: getProjectExportPath(project.id),
          name: `${project.name}.xlsx`,
        }),
    },
    isAllowed('archive') && {
      label: t('projects.archive.action'),
      icon: Archive,
      onPress: () => openSheet('archive'),
    },
    isAllowed('unarchive') && {
      label: t('projects.unarchive.action'),
      icon: ArchiveRestore,
      onPress: unarchiveProject,
    },
    isAllowed('delete') && {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: onDelete,
    },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        isBusy={isDownloading}
        onPress={() => openSheet('menu')}
      />
      {sheetName === 'menu' && (
        <MenuSheet
          title={project.name}
          items={items.map(item => item && {...item, needsConnection: true})}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'archive' && (
        <ArchiveProjectSheet project={project} onClose={closeSheet} />
      )}
    </>
  );
};
export default ProjectMenu;
