import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '@components/buttons/Button';
import {useTheme} from '@theme';
import Sheet from './Sheet';

/**
 * Shows a date or time `picker` adapter, and reports the value on Done. With a
 * `clearLabel` it also offers to report null.
 */
const PickerSheet = ({
  picker: Picker,
  title,
  value,
  clearLabel,
  onChange,
  onClose,
  ...pickerProps
}) => {
  const {t, i18n} = useTranslation();
  const {colorScheme} = useTheme();
  const sheetRef = useRef(null);
  const [draftValue, setDraftValue] = useState(value);
  const commitValue = newValue =>
    sheetRef.current.closeSheet(() => onChange(newValue));

  const footer = (
    <>
      <Button
        label={t('common.done')}
        onPress={() => commitValue(draftValue)}
      />
      {Boolean(clearLabel) && (
        <Button
          label={clearLabel}
          variant="plain"
          onPress={() => commitValue(null)}
        />
      )}
    </>
  );
  return (
    <Sheet ref={sheetRef} title={title} footer={footer} onClose={onClose}>
      <View style={styles.picker}>
        <Picker
          value={draftValue}
          onChange={setDraftValue}
          locale={i18n.language}
          colorScheme={colorScheme}
          {...pickerProps}
        />
      </View>
    </Sheet>
  );
};
export default PickerSheet;

const styles = StyleSheet.create({picker: {alignItems: 'center'}});
