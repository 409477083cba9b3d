import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AtSign from 'lucide-react-native/icons/at-sign';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Folder from 'lucide-react-native/icons/folder';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Send from 'lucide-react-native/icons/send';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Stamp from 'lucide-react-native/icons/stamp';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

/** The props of an `IconTile`, by settings category. */
export const CATEGORY_ICONS = {
  assignments: {icon: SquareCheckBig, variant: 'blue'},
  mentions: {icon: AtSign, variant: 'violet'},
  approvals: {icon: Stamp, variant: 'amber'},
  comments: {icon: MessageSquare, variant: 'blue'},
  completions: {icon: CircleCheck, variant: 'green'},
  projects: {icon: Folder, variant: 'violet'},
  reminders: {icon: AlarmClock, variant: 'red'},
};

/** The props of an `IconTile`, by notification kind. */
export const KIND_ICONS = {
  taskAssigned: CATEGORY_ICONS.assignments,
  taskCompleted: CATEGORY_ICONS.completions,
  mentioned: CATEGORY_ICONS.mentions,
  commented: CATEGORY_ICONS.comments,
  projectMemberAdded: CATEGORY_ICONS.projects,
  projectManagerAssigned: CATEGORY_ICONS.projects,
  approvalRequired: CATEGORY_ICONS.approvals,
  approvalReassigned: CATEGORY_ICONS.approvals,
  approvalReminder: {icon: BellRing, variant: 'amber'},
  requestStepApproved: {icon: Check, variant: 'blue'},
  requestApproved: {icon: Check, variant: 'green'},
  requestRejected: {icon: X, variant: 'red'},
  requestWithdrawn: {icon: Undo2, variant: 'grey'},
  requestCopied: {icon: Send, variant: 'blue'},
  dailyReminder: CATEGORY_ICONS.reminders,
};
