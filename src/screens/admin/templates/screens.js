import {ROUTES} from '@navigation/routeNames';
import TemplateEditorScreen from './TemplateEditorScreen';
import TemplatesScreen from './TemplatesScreen';

export const templateScreens = [
  {name: ROUTES.templates, component: TemplatesScreen},
  {name: ROUTES.templateEditor, component: TemplateEditorScreen},
];
