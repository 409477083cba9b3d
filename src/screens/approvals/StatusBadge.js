import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import Badge from '@components/primitives/Badge';

const APPEARANCES = {
  pending: {variant: 'amber', icon: Clock},
  approved: {variant: 'green', icon: Check},
  rejected: {variant: 'red', icon: X},
  withdrawn: {variant: 'grey', icon: Undo2},
  submitted: {variant: 'grey'},
  yourTurn: {variant: 'amber'},
  deactivated: {variant: 'red', icon: TriangleAlert},
};

/** The state of a request, or of one person in its approver chain. */
const StatusBadge = ({status}) => {
  const {t} = useTranslation();
  return (
    <Badge label={t(`approvals.statuses.${status}`)} {...APPEARANCES[status]} />
  );
};
export default StatusBadge;
