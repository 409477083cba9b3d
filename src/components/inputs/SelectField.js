import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import AppText from '@components/primitives/AppText';
import Icon from '@components/primitives/Icon';
import {useThemedStyles} from '@theme';
import {buildInputStyles} from './buildInputStyles';
import Field from './Field';

/** Shows the current choice as `text`; `onPress` opens the sheet to change it. */
const SelectField = ({
  text,
  placeholder,
  leading,
  icon = ChevronDown,
  accessibleName,
  isDisabled,
  isInvalid,
  onPress,
  ...fieldProps
}) => {
  const inputStyles = useThemedStyles(buildInputStyles);
  const shownText = text || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${accessibleName ?? fieldProps.label}: ${shownText}`}
        isDisabled={isDisabled}
        onPress={onPress}
        style={[
          inputStyles.box,
          (isInvalid || fieldProps.error) && inputStyles.invalidBox,
        ]}>
        {leading}
        <AppText
          color={text ? 'text' : 'textMuted'}
          numberOfLines={1}
          style={styles.text}>
          {shownText}
        </AppText>
        <Icon icon={icon} size={18} color="textMuted" />
      </Touchable>
    </Field>
  );
};
export default SelectField;

const styles = StyleSheet.create({text: {flex: 1}});
