import {ROUTES} from '@navigation/routeNames';
import ProjectDetailScreen from './detail/ProjectDetailScreen';
import DuplicateProjectScreen from './editor/DuplicateProjectScreen';
import ProjectEditorScreen from './editor/ProjectEditorScreen';
import ProjectsScreen from './list/ProjectsScreen';

export const projectScreens = [
  {name: ROUTES.projects, component: ProjectsScreen},
  {name: ROUTES.projectDetail, component: ProjectDetailScreen},
  {name: ROUTES.projectEditor, component: ProjectEditorScreen},
  {name: ROUTES.duplicateProject, component: DuplicateProjectScreen},
];
