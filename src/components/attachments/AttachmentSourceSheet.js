import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';
import MenuSheet from '@components/sheets/MenuSheet';

const SOURCE_ICONS = {camera: Camera, gallery: Images, documents: FileText};

const AttachmentSourceSheet = ({onSelect, onClose}) => {
  const {t} = useTranslation();
  const items = Object.entries(SOURCE_ICONS).map(([source, icon]) => ({
    icon,
    label: t(`attachments.sources.${source}`),
    description: source === 'documents' ? t('attachments.sizeLimit') : '',
    onPress: () => onSelect(source),
  }));
  return (
    <MenuSheet title={t('attachments.add')} items={items} onClose={onClose} />
  );
};
export default AttachmentSourceSheet;
