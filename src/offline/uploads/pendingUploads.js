import {createDurableList} from '../durableList';

export const pendingUploads = createDurableList('pendingUploads');
