import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Laptop from 'lucide-react-native/icons/laptop';
import Plane from 'lucide-react-native/icons/plane';
import Receipt from 'lucide-react-native/icons/receipt';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import IconTile from '@components/primitives/IconTile';

export const TEMPLATE_ICONS = {
  general: {icon: ClipboardList, variant: 'blue'},
  leave: {icon: TreePalm, variant: 'green'},
  expense: {icon: Receipt, variant: 'violet'},
  purchase: {icon: ShoppingCart, variant: 'blue'},
  trip: {icon: Plane, variant: 'amber'},
  overtime: {icon: Clock, variant: 'violet'},
  contract: {icon: FilePenLine, variant: 'red'},
  equipment: {icon: Laptop, variant: 'green'},
};

const TemplateIcon = ({name, size = 40}) => (
  <IconTile {...(TEMPLATE_ICONS[name] ?? TEMPLATE_ICONS.general)} size={size} />
);
export default TemplateIcon;
