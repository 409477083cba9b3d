import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import ListRow from '@components/lists/ListRow';
import IconTile from '@components/primitives/IconTile';
import {useTheme} from '@theme';
import {formatFileSize} from '@utils/attachments';
import {getFileAppearance} from './fileAppearance';
import {useOpenDocument} from './useOpenDocument';

/** @param {{attachment: import('@api/generated/schema').Attachment}} props */
const DocumentRow = ({attachment}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {toggleDownload, isDownloading, progress} = useOpenDocument(attachment);
  return (
    <ListRow
      leading={<IconTile {...getFileAppearance(attachment.name)} size={36} />}
      title={attachment.name}
      subtitle={
        isDownloading
          ? t('attachments.downloading', {percent: Math.round(progress * 100)})
          : formatFileSize(attachment.size)
      }
      trailing={
        isDownloading && <ActivityIndicator aria-hidden color={colors.accent} />
      }
      hasChevron={!isDownloading}
      aria-busy={isDownloading}
      onPress={toggleDownload}
    />
  );
};
export default DocumentRow;
