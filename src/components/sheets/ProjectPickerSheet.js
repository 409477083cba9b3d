import Folder from 'lucide-react-native/icons/folder';
import FolderX from 'lucide-react-native/icons/folder-x';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {projectsApi} from '@api/projectsApi';
import OptionRow from '@components/lists/OptionRow';
import IconTile from '@components/primitives/IconTile';
import ProjectTile from '@components/primitives/ProjectTile';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {useSearch} from '@hooks/useSearch';
import SearchSheet from './SearchSheet';

/**
 * Picks an active project or none. `value` is a project id or null; `onChange`
 * receives a `ProjectSummary` or null, after the sheet has closed.
 */
const ProjectPickerSheet = ({title, value, onChange, onClose}) => {
  const {t} = useTranslation();
  const sheetRef = useRef(null);
  const search = useSearch();
  // Equal to the default arguments of the Projects screen, to share its cache.
  const query = usePagedQuery(projectsApi.endpoints.listProjects, {
    status: 'active',
    sort: 'recent',
    query: search.query,
  });
  const selectProject = project =>
    sheetRef.current.closeSheet(() => onChange(project));

  const noProjectRow = (
    <OptionRow
      leading={<IconTile icon={FolderX} variant="grey" size={36} />}
      title={t('projects.picker.none')}
      isSelected={value === null}
      onPress={() => selectProject(null)}
    />
  );

  return (
    <SearchSheet
      ref={sheetRef}
      title={title}
      search={search}
      searchPlaceholder={t('projects.search')}
      query={query}
      header={search.query ? null : noProjectRow}
      emptyState={{
        icon: Folder,
        title: t('projects.empty.title'),
        isCompact: true,
      }}
      renderItem={({item: project}) => (
        <OptionRow
          leading={<ProjectTile project={project} size={36} />}
          title={project.name}
          subtitle={project.manager.name}
          isSelected={project.id === value}
          onPress={() => selectProject(project)}
        />
      )}
      onClose={onClose}
    />
  );
};
export default ProjectPickerSheet;
