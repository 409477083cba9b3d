import {ROUTES} from '@navigation/routeNames';
import TaskActivityScreen from './detail/TaskActivityScreen';
import TaskDetailScreen from './detail/TaskDetailScreen';
import TaskEditorScreen from './editor/TaskEditorScreen';

export const taskScreens = [
  {name: ROUTES.taskDetail, component: TaskDetailScreen},
  {name: ROUTES.taskEditor, component: TaskEditorScreen},
  {name: ROUTES.taskActivity, component: TaskActivityScreen},
];
