import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import Notice from './Notice';

/** Explains why the control beside it is disabled offline. */
const OfflineNotice = ({message}) => {
  const {t} = useTranslation();
  return (
    <Notice
      variant="amber"
      icon={WifiOff}
      message={message ?? t('offline.needsConnection')}
    />
  );
};
export default OfflineNotice;
