import {getColorVariant} from '@theme';
import {getInitials} from '@utils/text';
import Monogram from './Monogram';

/**
 * Decorative: the user's name belongs in the text or label beside it.
 * @param {{user: import('@api/generated/schema').UserSummary, size?: number}} props
 */
const Avatar = ({user, size = 32}) => (
  <Monogram
    text={getInitials(user.name)}
    variant={user.active === false ? 'grey' : getColorVariant(user.id)}
    size={size}
  />
);
export default Avatar;
