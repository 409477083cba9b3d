import Plus from 'lucide-react-native/icons/plus';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import Field from '@components/inputs/Field';
import Icon from '@components/primitives/Icon';
import {useTheme, useThemedStyles} from '@theme';
import {hasUnsentAttachments, MAX_ATTACHMENT_COUNT} from '@utils/attachments';
import AttachmentTile from './AttachmentTile';
import {buildTileStyles} from './buildTileStyles';
import {getUploadErrorMessage} from './uploadErrorMessage';
import {useAttachmentPicker} from './useAttachmentPicker';
import {useFormUploads} from './useFormUploads';
import {usePhotoViewer} from './usePhotoViewer';

/**
 * A form control that picks files, uploads them, and sets each one's `key`.
 * @param {{value: import('@utils/attachments').FormAttachment[]}} props
 */
const AttachmentField = ({
  label,
  isOptional = false,
  value,
  onChange,
  error,
  maxCount = MAX_ATTACHMENT_COUNT,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useThemedStyles(buildTileStyles);
  const [rejection, setRejection] = useState(null);

  // An upload can end while a picker is open, so changes apply to the latest props.
  const latestProps = useRef({value, onChange});
  useEffect(() => {
    latestProps.current = {value, onChange};
  });
  const updateValue = transform => {
    latestProps.current.value = transform(latestProps.current.value);
    latestProps.current.onChange(latestProps.current.value);
  };

  const uploads = useFormUploads(value, (id, key) =>
    updateValue(items =>
      items.map(item => (item.id === id ? {...item, key} : item)),
    ),
  );
  const picker = useAttachmentPicker({
    remainingCount: maxCount - value.length,
    onPicked: attachments => {
      setRejection(null);
      updateValue(items => [...items, ...attachments]);
    },
    onRejected: setRejection,
  });
  const {openPhoto, viewer} = usePhotoViewer(
    value.filter(({isImage, key}) => isImage && key),
  );

  const removeAttachment = index => {
    setRejection(null);
    updateValue(items =>
      items.filter((item, itemIndex) => itemIndex !== index),
    );
  };

  const uploadError = value.map(({id}) => uploads.getError(id)).find(Boolean);
  const countText = t('attachments.count', {
    current: value.length,
    max: maxCount,
  });
  const isAwaitingConnection =
    !uploads.isConnected && hasUnsentAttachments(value);

  return (
    <Field
      label={label ?? t('attachments.title')}
      labelDetail={
        value.length > 0 ? countText : isOptional && t('common.optional')
      }
      hint={isAwaitingConnection && t('attachments.waitingForConnection')}
      error={
        rejection || (uploadError ? getUploadErrorMessage(uploadError) : error)
      }>
      <View style={styles.grid}>
        {value.map((attachment, index) => (
          <AttachmentTile
            key={attachment.id ?? attachment.key}
            attachment={attachment}
            uploadProgress={uploads.getProgress(attachment.id)}
            hasFailed={Boolean(uploads.getError(attachment.id))}
            onRetry={() => uploads.retryUpload(attachment.id)}
            onViewPhoto={() => openPhoto(attachment)}
            onRemove={() => removeAttachment(index)}
          />
        ))}
        <Touchable
          aria-label={t('attachments.add')}
          isDisabled={picker.isPicking}
          onPress={picker.openPicker}
          style={[styles.tile, styles.addTile]}>
          {picker.isPicking ? (
            <ActivityIndicator aria-hidden color={colors.textMuted} />
          ) : (
            <Icon icon={Plus} size={24} color="textMuted" />
          )}
        </Touchable>
      </View>
      {picker.sheet}
      {viewer}
    </Field>
  );
};
export default AttachmentField;
