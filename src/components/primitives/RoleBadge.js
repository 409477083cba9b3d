import {useTranslation} from 'react-i18next';
import Badge from './Badge';

const ROLE_VARIANTS = {admin: 'blue', manager: 'violet'};

/** Renders nothing when `role` is `employee`. */
const RoleBadge = ({role}) => {
  const {t} = useTranslation();
  return role === 'employee' ? null : (
    <Badge label={t(`roles.${role}`)} variant={ROLE_VARIANTS[role]} />
  );
};
export default RoleBadge;
