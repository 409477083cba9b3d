import {ROUTES} from '@navigation/routeNames';
import NewRequestScreen from './NewRequestScreen';
import RequestDetailScreen from './RequestDetailScreen';
import TemplatePickerScreen from './TemplatePickerScreen';

export const approvalScreens = [
  {name: ROUTES.templatePicker, component: TemplatePickerScreen},
  {name: ROUTES.newRequest, component: NewRequestScreen},
  {name: ROUTES.requestDetail, component: RequestDetailScreen},
];
