import {useSelector} from 'react-redux';
import {selectIsOffline} from '@redux/slices/connectivitySlice';

export const useIsOffline = () => useSelector(selectIsOffline);
