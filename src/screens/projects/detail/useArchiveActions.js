import {useTranslation} from 'react-i18next';
import {projectsApi} from '@api/projectsApi';
import {useOnlineAction} from '@hooks/useOnlineAction';

/** Returns actions that need no confirmation and report in a toast. */
export const useArchiveActions = projectId => {
  const {t} = useTranslation();
  const runAction = useOnlineAction();
  const [sendArchive] = projectsApi.endpoints.archiveProject.useMutation();
  const [sendUnarchive] = projectsApi.endpoints.unarchiveProject.useMutation();
  return {
    archiveProject: () =>
      runAction(
        () => sendArchive({projectId}).unwrap(),
        t('projects.archive.success'),
      ),
    unarchiveProject: () =>
      runAction(
        () => sendUnarchive({projectId}).unwrap(),
        t('projects.unarchive.success'),
      ),
  };
};
