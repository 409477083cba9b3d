import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';

export const TASK_STATUSES = ['todo', 'doing', 'done'];
export const TASK_PRIORITIES = ['low', 'normal', 'high'];

export const STATUS_ICONS = {
  todo: {icon: Circle, color: 'textMuted'},
  doing: {icon: CircleDotDashed, color: 'accent'},
  done: {icon: CircleCheck, color: 'green'},
};

export const MAX_BULK_TASK_COUNT = 200;
export const MAX_CHECKLIST_ITEM_COUNT = 50;
