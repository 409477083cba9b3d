import {ROUTES} from '@navigation/routeNames';
import SearchScreen from './search/SearchScreen';

export const workbenchScreens = [
  {name: ROUTES.search, component: SearchScreen},
];
