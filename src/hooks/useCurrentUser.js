import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectUser} from '@redux/slices/sessionSlice';

/**
 * Returns the signed-in user. A screen that renders once more while its session
 * ends gets the user that it mounted with, never null.
 */
export const useCurrentUser = () => {
  const user = useSelector(selectUser);
  const [initialUser] = useState(user);
  return user ?? initialUser;
};
