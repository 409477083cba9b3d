import {useTranslation} from 'react-i18next';
import Badge from '@components/primitives/Badge';
import RoleBadge from '@components/primitives/RoleBadge';

const STATUS_VARIANTS = {invited: 'amber', deactivated: 'grey'};

/**
 * The status of a member who is not active, otherwise a role above Employee.
 * @param {{member: import('@api/generated/schema').StaffMember}} props
 */
const StaffBadge = ({member: {status, role}}) => {
  const {t} = useTranslation();
  if (status !== 'active') {
    return (
      <Badge
        label={t(`staff.statuses.${status}`)}
        variant={STATUS_VARIANTS[status]}
      />
    );
  }
  return <RoleBadge role={role} />;
};
export default StaffBadge;
